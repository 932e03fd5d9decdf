import type { WidgetSnapshot } from '../../src/domain/widget/widgetSnapshot';
import type { LocalNotification, PermissionStatus } from '../../src/services/notifier/notifier';
import { readNow } from '../../src/store/appContext';
import type { AppHost } from '../appHost';
import { createSampleDocument } from '../sampleData/sampleDocument';
import type { PreviewDevice } from './previewDevice';
import { setWindowFontScale } from './windowFontScale';

type NotificationSummary = Pick<LocalNotification, 'id' | 'fireAt' | 'title' | 'body' | 'alarm'>;

/** The controls that browser tests and the developer panel use. */
export interface PreviewApi {
  /** Replaces all data. `json` is a document, or its JSON text. */
  loadDocument(json: unknown): Promise<void>;
  loadSampleData(): Promise<void>;
  listPendingNotifications(): Promise<NotificationSummary[]>;
  listDeliveredNotifications(): Promise<NotificationSummary[]>;
  setPermissionStatus(status: PermissionStatus): void;
  getWidgetSnapshot(): WidgetSnapshot | null;
  /** Affects layouts that depend on the font scale. The caller resizes the text itself. */
  setWindowFontScale(fontScale: number): void;
}

declare global {
  interface Window {
    dayrung: PreviewApi;
  }
}

function toSummary({ id, fireAt, title, body, alarm }: LocalNotification): NotificationSummary {
  return { id, fireAt, title, body, alarm };
}

export function createPreviewApi(device: PreviewDevice, host: AppHost): PreviewApi {
  return {
    loadDocument: (json) => host.loadDocument(typeof json === 'string' ? JSON.parse(json) : json),
    loadSampleData: () => host.loadDocument(createSampleDocument(device)),
    listPendingNotifications: async () => (await device.notifier.listPending()).map(toSummary),
    listDeliveredNotifications: async () => device.notifier.listDelivered().map(toSummary),
    setPermissionStatus: device.setPermissionStatus,
    setWindowFontScale,
    getWidgetSnapshot: () => device.widgetUpdater.getSnapshot(readNow(device).date),
  };
}
