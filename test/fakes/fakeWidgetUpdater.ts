import type { IsoDate } from '../../src/domain/dates/calendar';
import type { WidgetSnapshot } from '../../src/domain/widget/widgetSnapshot';
import type { WidgetUpdater } from '../../src/services/widgetUpdater/widgetUpdater';
import { createListenerSet } from './listenerSet';

export interface FakeWidgetUpdater extends WidgetUpdater {
  /** Returns the snapshot that the widget would draw on `date`. */
  getSnapshot(date: IsoDate): WidgetSnapshot | null;
  /** Calls `listener` after each update. Returns a function that removes it. */
  addChangeListener(listener: () => void): () => void;
}

export function createFakeWidgetUpdater(): FakeWidgetUpdater {
  let storedSnapshots: WidgetSnapshot[] = [];
  const listeners = createListenerSet();

  return {
    async updateWidget(snapshots) {
      storedSnapshots = snapshots;
      listeners.emit();
    },
    getSnapshot(date) {
      return storedSnapshots.find((snapshot) => snapshot.date === date) ?? null;
    },
    addChangeListener: listeners.addListener,
  };
}
