interface PickedFile {
  name: string;
  /** Known before reading, so that a file past the limit is refused at once. */
  sizeBytes: number;
  read(): Promise<Uint8Array>;
}

export interface FileExchange {
  /** Lets the user pick a CSV or xlsx file. Null if they cancel. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  shareCsv(fileName: string, text: string): Promise<void>;
  /** Deletes what picking and sharing left in the app's own folders. */
  forgetCopies(): void;
}
