export interface PickedFile {
  name: string;
  /** Known before the content is read, so that an oversized file can be refused at once. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileExchange {
  /** Offers a JSON file to the user through the system's share sheet. */
  saveFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null if the user cancels the system's file picker. */
  pickFile(): Promise<PickedFile | null>;
}
