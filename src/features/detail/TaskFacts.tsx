import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { MenuRow } from '../../components/rows/MenuRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { rowStyles } from '../../components/rows/rowStyles';
import { toLocalDate } from '../../domain/dates/zonedTime';
import { getFirstDate } from '../../domain/tasks/schedule';
import type { Task } from '../../domain/tasks/task';
import { formatDayMonth } from '../../i18n/format';
import { useAppState, useToday } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { useIsPermissionMissing } from '../reminders/useIsPermissionMissing';
import { formatReminderOffset } from '../tasks/taskText';

function ReminderFact({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'detail' });
  const isPermissionMissing = useIsPermissionMissing();
  const label = t('reminder');
  if (!task.reminderEnabled) return <MenuRow icon={Bell} label={label} value={t('reminderOff')} />;

  const value = formatReminderOffset(task.reminderOffsetMin);
  if (isPermissionMissing) {
    return (
      <MenuRow
        icon={BellOff}
        tone="warning"
        label={label}
        value={value}
        hint={t('reminderBlocked')}
      />
    );
  }
  const hint = task.alarm ? t('withAlarm') : undefined;
  return <MenuRow icon={task.alarm ? AlarmClock : Bell} label={label} value={value} hint={hint} />;
}

export function TaskFacts({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'detail' });
  const today = useToday();
  const timeZone = useAppState((state) => state.now.timeZone);
  const startDate = task.kind === 'repeating' ? getFirstDate(task) : null;

  return (
    <RowGroup>
      <ReminderFact task={task} />
      {startDate !== null && (
        <MenuRow
          icon={Calendar}
          label={t(startDate > today ? 'starts' : 'started')}
          value={formatDayMonth(startDate, today)}
        />
      )}
      {task.completedAt !== null && (
        <MenuRow
          icon={CalendarCheck}
          label={t('completed')}
          value={formatDayMonth(toLocalDate(task.completedAt, timeZone), today)}
        />
      )}
      {task.notes !== '' && (
        <View style={[rowStyles.row, styles.notes]}>
          <IconTile icon={TextAlignStart} />
          <AppText selectable style={styles.notesText}>
            {task.notes}
          </AppText>
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notes: { alignItems: 'flex-start', paddingVertical: SPACING.md },
  notesText: { flex: 1, alignSelf: 'center' },
});
