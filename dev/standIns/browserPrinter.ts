import type { Printer } from '../../src/services/printer/printer';

const FRAME_ID = 'printed-page';

/** Opens the browser's print dialog on the page, from where it can be saved as a PDF. */
export const browserPrinter: Printer = {
  sharePdf: (title, srcdoc) =>
    new Promise((resolve) => {
      document.getElementById(FRAME_ID)?.remove();
      const frame = Object.assign(document.createElement('iframe'), {
        id: FRAME_ID,
        title,
        srcdoc,
        hidden: true,
      });
      frame.onload = () => resolve(frame.contentWindow?.print());
      document.body.append(frame);
    }),
};
