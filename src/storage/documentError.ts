export type DocumentErrorCode = 'invalidJson' | 'notDocument' | 'newerVersion' | 'missingValue';

/** The stored or imported text was read, but cannot be used. */
export class DocumentError extends Error {
  constructor(
    readonly code: DocumentErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'DocumentError';
  }
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The engine's own message quotes the input, which would put user text in the log.
    throw new DocumentError('invalidJson', `Text of length ${text.length} is not valid JSON.`);
  }
}
