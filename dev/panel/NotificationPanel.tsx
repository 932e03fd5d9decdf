import { type ReactElement, useEffect, useState } from 'react';

import { SectionHeader } from '../../src/components/SectionHeader';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import type { ZonedNow } from '../../src/domain/dates/zonedTime';
import type {
  LocalNotification,
  NotificationResponse,
  PermissionStatus,
} from '../../src/services/notifier/notifier';
import type { PreviewDevice } from '../browser/previewDevice';
import { NotificationCard } from './NotificationCard';
import { PanelActions } from './PanelActions';

const PERMISSION_OPTIONS: { value: PermissionStatus; label: string }[] = [
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'undetermined', label: 'Not asked' },
];

interface NotifierState {
  permissionStatus: PermissionStatus;
  pending: LocalNotification[];
  /** Newest first. */
  delivered: LocalNotification[];
}

interface NotificationPanelProps {
  device: PreviewDevice;
  /** Each new value reads the notifier again. */
  now: ZonedNow;
}

async function readNotifierState({ notifier }: PreviewDevice): Promise<NotifierState> {
  return {
    permissionStatus: await notifier.getPermissionStatus(),
    pending: await notifier.listPending(),
    delivered: notifier.listDelivered().reverse(),
  };
}

/** Stands in for the notification tray and the system's permission settings. */
export function NotificationPanel({ device, now }: NotificationPanelProps): ReactElement | null {
  const [state, setState] = useState<NotifierState | null>(null);
  const [isPendingExpanded, setIsPendingExpanded] = useState(false);
  const [isDeliveredExpanded, setIsDeliveredExpanded] = useState(true);

  useEffect(() => {
    void readNotifierState(device).then(setState);
  }, [device, now]);

  if (state === null) return null;
  const [nextPending] = state.pending;

  async function changeDevice(change: () => unknown): Promise<void> {
    await change();
    setState(await readNotifierState(device));
  }

  function deliverNext({ fireAt }: LocalNotification): Promise<void> {
    return changeDevice(() => device.shiftClock(Date.parse(fireAt) - device.clock.getEpochMs()));
  }

  function buildTrayActions({ id, hasActions }: LocalNotification): Record<string, () => unknown> {
    const sendResponse = (action: NotificationResponse['action']): Promise<void> =>
      changeDevice(() => device.notifier.sendResponse({ notificationId: id, action }));
    return {
      Tap: () => sendResponse('open'),
      ...(hasActions && { Done: () => sendResponse('done'), Snooze: () => sendResponse('snooze') }),
      Clear: () => changeDevice(() => device.notifier.dismissNotification(id)),
    };
  }

  return (
    <>
      <SectionHeader title="Notification permission" />
      <SegmentedControl
        label="Notification permission"
        options={PERMISSION_OPTIONS}
        value={state.permissionStatus}
        onChange={(status) => void changeDevice(() => device.setPermissionStatus(status))}
      />
      <SectionHeader
        title="Delivered"
        count={state.delivered.length}
        isExpanded={isDeliveredExpanded}
        onToggle={() => setIsDeliveredExpanded(!isDeliveredExpanded)}
      />
      {isDeliveredExpanded &&
        state.delivered.map((notification) => (
          <NotificationCard
            key={notification.id}
            notification={notification}
            timeZone={now.timeZone}
          >
            <PanelActions actions={buildTrayActions(notification)} />
          </NotificationCard>
        ))}
      {nextPending && (
        <PanelActions
          actions={{ 'Jump to the next notification': () => deliverNext(nextPending) }}
        />
      )}
      <SectionHeader
        title="Pending"
        count={state.pending.length}
        isExpanded={isPendingExpanded}
        onToggle={() => setIsPendingExpanded(!isPendingExpanded)}
      />
      {isPendingExpanded &&
        state.pending.map((notification) => (
          <NotificationCard
            key={notification.id}
            notification={notification}
            timeZone={now.timeZone}
          />
        ))}
    </>
  );
}
