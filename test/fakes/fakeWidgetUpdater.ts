import type { IsoDate } from '../../src/domain/dates/calendar';
import type { WidgetSnapshot } from '../../src/domain/widget/widgetSnapshot';
import type { WidgetUpdater } from '../../src/services/widgetUpdater/widgetUpdater';

export interface FakeWidgetUpdater extends WidgetUpdater {
  /** Returns the snapshot that the widget would draw on `date`. */
  getSnapshot(date: IsoDate): WidgetSnapshot | null;
  /** Calls `listener` after each update. Returns a function that removes it. */
  addChangeListener(listener: () => void): () => void;
}

export function createFakeWidgetUpdater(): FakeWidgetUpdater {
  let storedSnapshots: WidgetSnapshot[] = [];
  const listeners = new Set<() => void>();

  return {
    async updateWidget(snapshots) {
      storedSnapshots = snapshots;
      listeners.forEach((listener) => listener());
    },
    getSnapshot(date) {
      return storedSnapshots.find((snapshot) => snapshot.date === date) ?? null;
    },
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
