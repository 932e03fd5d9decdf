/** The most bytes that one UTF-16 code unit takes in UTF-8. */
export const MAX_BYTES_PER_CODE_UNIT = 3;

/** True if `text` takes at most `maxBytes` in UTF-8. Encodes it only if its length cannot tell. */
export function fitsInBytes(text: string, maxBytes: number): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= maxBytes) return true;
  return new TextEncoder().encode(text).length <= maxBytes;
}
