import { type ReactNode, useEffect, useState } from 'react';

import { Toast } from '../../components/Toast';
import { parseNotificationId } from '../../domain/reminders/notificationId';
import { useRootNavigation } from '../../navigation/routes';
import type { NotificationResponse } from '../../services/notifier/notifier';
import { useAppContext } from '../../store/hooks';
import { applyReminderAction } from './applyReminderAction';
import { openNotificationSubject, openToday } from './openNotificationSubject';
import { dismissNotification } from './reconcileNotifications';

/**
 * Acts on a tap, Done or Snooze, and confirms the last two with a toast. Mount it once, inside the
 * navigator: the response that launched the app then waits for both the data and the navigation.
 */
export function NotificationResponseHandler(): ReactNode {
  const context = useAppContext();
  const navigation = useRootNavigation();
  const [confirmation, setConfirmation] = useState<string | null>(null);

  useEffect(() => {
    async function handleResponse({ notificationId, action }: NotificationResponse): Promise<void> {
      const subject = parseNotificationId(notificationId);
      if (action === 'open' || !subject.occurrence) {
        openNotificationSubject(context, navigation, subject);
        return;
      }
      openToday(context, navigation);
      setConfirmation(await applyReminderAction(context, action, subject.occurrence));
      // Android keeps a notification in the tray after a press on one of its buttons.
      await dismissNotification(context, notificationId);
    }

    const { notifier } = context.services;
    return notifier.addResponseListener((response) => void handleResponse(response));
  }, [context, navigation]);

  if (confirmation === null) return null;
  return <Toast key={confirmation} message={confirmation} onExpire={() => setConfirmation(null)} />;
}
