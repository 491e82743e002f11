import type { FileExchange } from '../../src/services/files/fileExchange';

export const browserFiles: FileExchange = {
  pickSpreadsheet: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                sizeBytes: file.size,
                read: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      };
      input.click();
    }),

  async shareCsv(download, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download }).click();
    URL.revokeObjectURL(href);
  },

  // A browser keeps no copies.
  forgetCopies: () => undefined,
};
