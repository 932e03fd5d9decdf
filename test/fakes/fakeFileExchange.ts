import type { FileExchange, PickedFile } from '../../src/services/fileExchange/fileExchange';

export interface FakeFileExchange extends FileExchange {
  savedFiles: { name: string; text: string }[];
  /** True from `saveFile` until `deleteSharedCopy`. */
  hasSharedCopy: boolean;
  /** True from `pickFile` until `release`, as on iOS. */
  hasPickedCopy: boolean;
  /** Sets the file that the user picks next. Without one, the user cancels the picker. */
  setPickedFile(content: string | Uint8Array, overrides?: Partial<PickedFile>): void;
}

export function createFakeFileExchange(): FakeFileExchange {
  let pickedFile: PickedFile | null = null;
  const fileExchange: FakeFileExchange = {
    savedFiles: [],
    hasSharedCopy: false,
    hasPickedCopy: false,
    setPickedFile(content, overrides) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      pickedFile = {
        sizeBytes: bytes.length,
        readBytes: async () => bytes,
        release() {
          fileExchange.hasPickedCopy = false;
        },
        ...overrides,
      };
    },
    async saveFile(name, text) {
      fileExchange.savedFiles.push({ name, text });
      fileExchange.hasSharedCopy = true;
    },
    async pickFile() {
      fileExchange.hasPickedCopy = pickedFile !== null;
      return pickedFile;
    },
    deleteSharedCopy() {
      fileExchange.hasSharedCopy = false;
    },
  };
  return fileExchange;
}
