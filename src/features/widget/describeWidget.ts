import type { IsoDate } from '../../domain/dates/calendar';
import type { WidgetItem, WidgetSnapshot } from '../../domain/widget/widgetSnapshot';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { countTasks } from './widgetLayout';

function describeItem({ title, time, done }: WidgetItem): string {
  const task = time === null ? title : t('widget.spoken.timedTask', { title, time });
  return t(done ? 'widget.spoken.completedTask' : 'widget.spoken.openTask', { task });
}

function describeContent(snapshot: WidgetSnapshot | null): string[] {
  if (snapshot === null) return [t('widget.stale.title')];
  const { items, completedCount, moreCount } = snapshot;
  if (items.length === 0) return [t('widget.empty.title')];
  return [
    t('widget.spoken.progress', { completedCount, totalCount: countTasks(snapshot) }),
    ...items.map(describeItem),
    ...(moreCount > 0 ? [t('widget.spoken.more', { count: moreCount })] : []),
  ];
}

/** Returns the screen reader's text for the whole widget, which Android shows as one image. */
export function describeWidget(date: IsoDate, snapshot: WidgetSnapshot | null): string {
  const heading = t('widget.spoken.heading', { date: formatDate(date, 'long') });
  return [heading, ...describeContent(snapshot)].join('. ');
}
