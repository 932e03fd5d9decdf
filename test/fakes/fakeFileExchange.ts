import type { FileExchange, PickedFile } from '../../src/services/fileExchange/fileExchange';

export interface FakeFileExchange extends FileExchange {
  savedFiles: { name: string; text: string }[];
  /** Sets the file that the user picks next. Without one, the user cancels the picker. */
  setPickedFile(name: string, content: string | Uint8Array, sizeBytes?: number): void;
}

export function createFakeFileExchange(): FakeFileExchange {
  const savedFiles: FakeFileExchange['savedFiles'] = [];
  let pickedFile: PickedFile | null = null;
  return {
    savedFiles,
    setPickedFile(name, content, sizeBytes) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      pickedFile = { name, sizeBytes: sizeBytes ?? bytes.length, readBytes: async () => bytes };
    },
    async saveFile(name, text) {
      savedFiles.push({ name, text });
    },
    pickFile: async () => pickedFile,
  };
}
