import type { AppContext } from '../../store/appContext';

/** Call at launch. The app that received the last backup has read it by then. */
export function cleanUpSharedCopy({ services }: AppContext): void {
  try {
    services.fileExchange.deleteSharedCopy();
  } catch (error) {
    services.logger.logError('Deleting the shared copy of a backup failed.', error);
  }
}
