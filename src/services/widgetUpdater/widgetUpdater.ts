import type { WidgetSnapshot } from '../../domain/widget/widgetSnapshot';

export interface WidgetUpdater {
  /** Stores one snapshot per date and redraws the widget. An empty array removes the content. */
  updateWidget(snapshots: WidgetSnapshot[]): Promise<void>;
}
