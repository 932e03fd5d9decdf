import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { openSystemSettings } from '../../store/actions/permissionActions';
import { useAppContext } from '../../store/hooks';
import { useIsPermissionMissing } from '../reminders/useIsPermissionMissing';

export function NotificationsOffNote(): ReactElement | null {
  const { t } = useTranslation();
  const context = useAppContext();
  if (!useIsPermissionMissing()) return null;
  return (
    <Banner
      icon={BellOff}
      message={t('focus.notificationsOff')}
      action={{
        label: t('reminders.openSystemSettings'),
        onPress: () => void openSystemSettings(context),
      }}
    />
  );
}
