import { type IsoDate, listDates, toEpochDay } from '../../domain/dates/calendar';
import type { PlannerData } from '../../domain/plannerData';
import { getStartTimeOn, listDayTasks } from '../../domain/tasks/dayPlan';
import { getTaskStatus } from '../../domain/tasks/taskStatus';
import { limitItems } from '../../domain/widget/widgetItems';
import type { WidgetSnapshot } from '../../domain/widget/widgetSnapshot';
import { formatTime } from '../../i18n/format';
import type { AppContext } from '../../store/appContext';
import { hasUpcomingPlanChanged } from '../../store/selectors';
import { createSerialQueue } from '../../store/serialQueue';
import { subscribeDebounced } from '../../store/subscribers/subscribeDebounced';

/** No app code runs at midnight while the app is closed, so later days are stored in advance. */
const SNAPSHOT_DAY_COUNT = 14;
const MAX_ITEM_COUNT = 6;

/** Builds what the Today tab will show on `date` if nothing changes until then. */
function buildSnapshot(data: PlannerData, date: IsoDate, timeZone: string): WidgetSnapshot {
  const epochDay = toEpochDay(date);
  const rows = listDayTasks(data, date, { date, timeZone }).flatMap((task) => {
    const status = getTaskStatus(data.history, task, date, epochDay);
    return status === 'skipped' ? [] : { task, done: status === 'done' };
  });
  const items = limitItems(rows, MAX_ITEM_COUNT).map(({ task, done }) => {
    const startTime = getStartTimeOn(task, date);
    const time = startTime && formatTime(startTime, data.settings.use24h);
    return { title: task.title, time, done, color: task.color, kind: task.kind };
  });
  const completedCount = rows.filter((row) => row.done).length;
  return { date, items, moreCount: rows.length - items.length, completedCount };
}

async function updateWidget({ services, store }: AppContext): Promise<void> {
  const { data, now } = store.getState();
  try {
    const dates = listDates(now.date, SNAPSHOT_DAY_COUNT);
    await services.widgetUpdater.updateWidget(
      dates.map((date) => buildSnapshot(data, date, now.timeZone)),
    );
  } catch (error) {
    services.logger.logError('Updating the widget failed.', error);
  }
}

/** Keeps the widget equal to the state. Returns a function that stops it. */
export function startWidgetSync(context: AppContext): () => void {
  const enqueue = createSerialQueue();
  return subscribeDebounced(context, hasUpcomingPlanChanged, () => {
    void enqueue(() => updateWidget(context));
  });
}
