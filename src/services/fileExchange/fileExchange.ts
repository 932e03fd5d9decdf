/** Has no name field, because Android's picker reports a document id as the file name. */
export interface PickedFile {
  /**
   * Known before the content is read, so that an oversized file can be refused at once. It is 0 if
   * the file's provider does not report a size.
   */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy that the picker made, if it made one. */
  release(): void;
}

export interface FileExchange {
  /**
   * Offers a JSON file to the user through the system's share sheet. Also resolves if the user
   * cancels, which expo-sharing does not report. On iOS the sheet may then still be open.
   */
  saveFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null if the user cancels the system's file picker. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copy that `saveFile` left for the receiving app. */
  deleteSharedCopy(): void;
}
