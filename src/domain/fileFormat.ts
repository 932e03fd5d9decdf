export const BYTES_PER_MB = 1024 * 1024;
/** The limit for a file that the user picks: a backup or an import. */
export const MAX_FILE_BYTES = 50 * BYTES_PER_MB;

const SIGNATURES = { zip: 'PK', sqlite: 'SQLite format 3', jsonObject: '{' };

export function hasSignature(bytes: Uint8Array, format: keyof typeof SIGNATURES): boolean {
  return [...SIGNATURES[format]].every((char, index) => bytes[index] === char.charCodeAt(0));
}

/** Drops a byte order mark. Returns null if `bytes` is not valid UTF-8. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
