import type { FileExchange, PickedFile } from '../../src/services/fileExchange/fileExchange';

let downloadUrl: string | null = null;

function deleteSharedCopy(): void {
  if (downloadUrl !== null) URL.revokeObjectURL(downloadUrl);
  downloadUrl = null;
}

async function saveFile(fileName: string, text: string): Promise<void> {
  deleteSharedCopy();
  downloadUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  const link = document.createElement('a');
  link.href = downloadUrl;
  link.download = fileName;
  link.click();
}

function toPickedFile(file: File): PickedFile {
  return {
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    // A browser reads the original and makes no copy.
    release: () => undefined,
  };
}

function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // A detached input can be garbage-collected while its picker is open.
  document.body.append(input);
  return new Promise((resolve) => {
    function handlePickerClose(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toPickedFile(file) : null);
    }
    input.addEventListener('change', handlePickerClose);
    input.addEventListener('cancel', handlePickerClose);
    input.click();
  });
}

/** Saves through a download and picks through a file input. */
export const browserFileExchange: FileExchange = { saveFile, pickFile, deleteSharedCopy };
