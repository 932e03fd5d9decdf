import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { needsNotifications } from '../../domain/reminders/needsNotifications';
import { openSystemSettings } from '../../store/actions/permissionActions';
import { useAppContext, useAppState } from '../../store/hooks';
import { useIsPermissionMissing } from './useIsPermissionMissing';

/** Renders nothing unless something needs notifications and they are off. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const context = useAppContext();
  const isPermissionMissing = useIsPermissionMissing();
  const isVisible = useAppState(
    ({ data, now }) => isPermissionMissing && needsNotifications(data, now.date),
  );
  if (!isVisible) return null;

  return (
    <Banner
      icon={BellOff}
      title={t('reminders.banner.title')}
      message={t('reminders.banner.message')}
      action={{
        label: t('reminders.openSystemSettings'),
        onPress: () => void openSystemSettings(context),
      }}
    />
  );
}
