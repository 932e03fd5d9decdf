export interface Logger {
  /** `message` must not contain user text: other tools can read the system log. */
  logError(message: string, cause: unknown): void;
}

export const consoleLogger: Logger = {
  logError: (message, cause) => console.error(message, cause),
};
