import { MS_PER_MINUTE } from '../../domain/dates/calendar';
import { type AppContext, refreshNow } from '../appContext';

/**
 * Keeps `now` and `isForeground` current, which covers midnight and time zone changes. No timer
 * runs in the background. Returns a function that stops it.
 */
export function startClockSync(context: AppContext): () => void {
  let minuteTimeout: ReturnType<typeof setTimeout> | undefined;

  function handleMinuteStart(): void {
    const { epochMs } = refreshNow(context);
    minuteTimeout = setTimeout(handleMinuteStart, MS_PER_MINUTE - (epochMs % MS_PER_MINUTE));
  }

  const removeListener = context.services.appLifecycle.addForegroundListener((isForeground) => {
    clearTimeout(minuteTimeout);
    if (isForeground) handleMinuteStart();
    // The app always reopens on today.
    context.store.setState({ isForeground, selectedDate: null });
  });
  handleMinuteStart();

  return () => {
    removeListener();
    clearTimeout(minuteTimeout);
  };
}
