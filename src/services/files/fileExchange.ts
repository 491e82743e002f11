interface PickedFile {
  name: string;
  /** Known before reading, so that a file past the limit is refused at once. */
  sizeBytes: number;
  read(): Promise<Uint8Array>;
}

/** A file that is written piece by piece, so that it need not fit in memory. */
export interface OutgoingFile {
  append(bytes: Uint8Array): void;
  share(): Promise<void>;
  discard(): void;
}

export interface FileExchange {
  /** Lets the user pick a CSV or xlsx file. Null if they cancel. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  shareCsv(fileName: string, text: string): Promise<void>;
  startFile(fileName: string, mediaType: string): OutgoingFile;
  /** Deletes what picking and sharing left in the app's own folders. */
  forgetCopies(): void;
}
