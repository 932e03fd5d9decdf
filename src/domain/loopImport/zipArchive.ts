import { Unzip, type UnzipFile, UnzipInflate, unzipSync } from 'fflate';

import { BYTES_PER_MB } from '../fileFormat';
import type { ProgressReporter } from '../progressReporter';
import { LoopImportError } from './loopImportError';

/** Thirty habits over ten years take about 3 MB. */
export const MAX_INFLATED_BYTES = 20 * BYTES_PER_MB;
/** Deflate expands at most 1032 times, so one chunk inflates to about 4 MB at most. */
const CHUNK_BYTES = 4096;

export interface ZipEntry {
  name: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
}

/** Reads the central directory, and inflates nothing. */
export function listZipEntries(archive: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  try {
    unzipSync(archive, {
      filter({ name, originalSize }) {
        entries.push({ name, sizeBytes: originalSize });
        return false;
      },
    });
  } catch {
    throw new LoopImportError('damagedZip');
  }
  return entries;
}

/** Collects the content of `file`. Throws as soon as it differs from the declared size. */
function inflateFile(
  file: UnzipFile,
  { sizeBytes }: ZipEntry,
  onComplete: (content: Uint8Array) => void,
): void {
  const content = new Uint8Array(sizeBytes);
  let byteCount = 0;
  file.ondata = (error, chunk, isFinal) => {
    if (error) throw error;
    // `set` throws a RangeError if the content exceeds `sizeBytes`.
    content.set(chunk, byteCount);
    byteCount += chunk.length;
    if (isFinal && byteCount === sizeBytes) onComplete(content);
  };
  file.start();
}

/**
 * Returns the content of `entries` by name. It streams because `unzipSync` would inflate an entry
 * that understates its size to the end, and then truncate it silently.
 */
export async function inflateZipEntries(
  archive: Uint8Array,
  entries: ZipEntry[],
  reportProgress: ProgressReporter,
): Promise<Map<string, Uint8Array>> {
  const totalBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
  if (totalBytes > MAX_INFLATED_BYTES) throw new LoopImportError('contentTooLarge');

  const pendingEntries = new Map(entries.map((entry) => [entry.name, entry]));
  const contents = new Map<string, Uint8Array>();
  const unzip = new Unzip((file) => {
    const entry = pendingEntries.get(file.name);
    pendingEntries.delete(file.name);
    if (entry) inflateFile(file, entry, (content) => contents.set(entry.name, content));
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    try {
      unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
    } catch {
      throw new LoopImportError('damagedZip');
    }
    await reportProgress(offset / archive.length);
  }
  if (contents.size < entries.length) throw new LoopImportError('damagedZip');
  return contents;
}
