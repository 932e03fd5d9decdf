export const KEY_PREFIX = 'dayrung:';

/** The document. Writing it is the commit point of every save. */
export const MAIN_KEY = 'dayrung:document';
export const SEGMENT_KEY_PREFIX = 'dayrung:segment:';
export const DAILY_COPY_KEY = 'dayrung:recovery:daily';
export const REPLACED_COPY_KEY_PREFIX = 'dayrung:recovery:replaced:';
/** State of this installation, which a backup does not contain. */
export const DEVICE_KEY = 'dayrung:device';

/** True for a segment, a recovery copy or a part of either: keys that imply a main key. */
export function isDependentKey(key: string): boolean {
  return [SEGMENT_KEY_PREFIX, DAILY_COPY_KEY, REPLACED_COPY_KEY_PREFIX].some((prefix) =>
    key.startsWith(prefix),
  );
}
