import type { FileExchange } from '../../src/services/files/fileExchange';

async function saveAs(download: string, type: string, pieces: BlobPart[]): Promise<void> {
  const href = URL.createObjectURL(new Blob(pieces, { type }));
  Object.assign(document.createElement('a'), { href, download }).click();
  URL.revokeObjectURL(href);
}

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

  shareCsv: (fileName, text) => saveAs(fileName, 'text/csv', [text]),

  startFile(fileName, mediaType) {
    const pieces: BlobPart[] = [];
    return {
      append: (bytes) => void pieces.push(new Uint8Array(bytes)),
      share: () => saveAs(fileName, mediaType, pieces),
      discard: () => undefined,
    };
  },

  // A browser keeps no copies.
  forgetCopies: () => undefined,
};
