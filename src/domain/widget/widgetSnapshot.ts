import type { IsoDate } from '../dates/calendar';
import type { TaskColor, TaskKind } from '../tasks/task';

export interface WidgetItem {
  title: string;
  /** The start time as the user's clock setting displays it. */
  time: string | null;
  done: boolean;
  color: TaskColor;
  kind: TaskKind;
}

/** What the widget draws on `date`. The task total is `items.length + moreCount`. */
export interface WidgetSnapshot {
  date: IsoDate;
  items: WidgetItem[];
  moreCount: number;
  completedCount: number;
}
