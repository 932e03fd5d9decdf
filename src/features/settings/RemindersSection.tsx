import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MenuRow } from '../../components/rows/MenuRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Tag } from '../../components/Tag';
import { REMINDER_OFFSETS_MIN } from '../../domain/tasks/task';
import { openSystemSettings } from '../../store/actions/permissionActions';
import { useAppContext, useAppState } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { useIsPermissionMissing } from '../reminders/useIsPermissionMissing';
import { formatReminderOffset } from '../tasks/taskText';
import { ReminderCoverageNote } from './ReminderCoverageNote';
import { SettingOptionRow } from './SettingOptionRow';
import { SettingSwitchRow } from './SettingSwitchRow';

const PERMISSION_TONES = { allowed: 'primary', off: 'warning', notRequested: 'neutral' } as const;

function usePermissionState(): keyof typeof PERMISSION_TONES {
  const isGranted = useAppState((state) => state.permissionStatus === 'granted');
  const isMissing = useIsPermissionMissing();
  if (isGranted) return 'allowed';
  return isMissing ? 'off' : 'notRequested';
}

export function RemindersSection(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const permission = usePermissionState();

  return (
    <>
      <SectionHeader title={t('settings.reminders.title')} />
      <RowGroup>
        <MenuRow
          icon={permission === 'off' ? BellOff : Bell}
          tone={permission === 'off' ? 'warning' : 'primary'}
          label={t('settings.reminders.permission')}
          trailing={
            <Tag
              label={t(`settings.reminders.${permission}`)}
              tone={PERMISSION_TONES[permission]}
            />
          }
        />
        <SettingOptionRow
          name="defaultReminderOffsetMin"
          icon={Clock}
          label={t('settings.reminders.defaultOffset')}
          values={REMINDER_OFFSETS_MIN}
          formatValue={formatReminderOffset}
        />
        <SettingSwitchRow
          name="alarmSound"
          icon={AlarmClock}
          label={t('settings.reminders.alarmSound')}
        />
        {/* iOS gives an app no control over the vibration of its notifications. */}
        {Platform.OS !== 'ios' && (
          <SettingSwitchRow
            name="vibrate"
            icon={Vibrate}
            label={t('settings.reminders.vibration')}
          />
        )}
        <MenuRow
          icon={ExternalLink}
          label={t('reminders.openSystemSettings')}
          onPress={() => void openSystemSettings(context)}
        />
      </RowGroup>
      <View style={styles.note}>
        {permission === 'allowed' ? (
          <ReminderCoverageNote />
        ) : (
          <AppText variant="detail" color="onSurfaceVariant">
            {t(`settings.reminders.coverage.${permission}`)}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: SPACING.md, paddingHorizontal: SPACING.xs },
});
