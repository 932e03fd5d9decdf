import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileExchange, PickedFile } from './fileExchange';

const SHARE_DIRECTORY_NAME = 'shared';
const JSON_SHARE_OPTIONS = { mimeType: 'application/json' };
/** Providers disagree on the MIME types of JSON and zip files, so a filter would hide valid ones. */
const ALL_MIME_TYPES = ['*/*'];

function deleteSharedCopy(): void {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/**
 * Keeps the file after `shareAsync` resolves. Android's receiving app may read it later, and the iOS
 * sheet stays open for another choice after the user cancels one destination.
 */
async function saveFile(fileName: string, text: string): Promise<void> {
  deleteSharedCopy();
  const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
  try {
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, JSON_SHARE_OPTIONS);
  } catch (error) {
    deleteSharedCopy();
    throw error;
  }
}

async function pickFile(): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: ALL_MIME_TYPES });
  if (file === null) return null;
  return {
    // Contrary to its type, `size` is null when the native call fails.
    sizeBytes: file.size ?? 0,
    readBytes: () => file.bytes(),
    release() {
      // iOS returns a temporary copy. Android returns the content URI of the user's original.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    },
  };
}

export const nativeFileExchange: FileExchange = { saveFile, pickFile, deleteSharedCopy };
