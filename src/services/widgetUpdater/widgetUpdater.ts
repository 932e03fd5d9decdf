import type { WidgetSnapshot } from '../../domain/widget/widgetSnapshot';

export interface WidgetUpdater {
  /** Stores one snapshot per date and redraws the widget. */
  updateWidget(snapshots: WidgetSnapshot[]): Promise<void>;
}
