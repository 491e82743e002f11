export interface Printer {
  /** Sets a whole HTML document as an A4 PDF, and offers it to other apps. */
  sharePdf(fileName: string, html: string): Promise<void>;
}
