import CheckCheck from 'lucide-react-native/icons/check-check';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { WeekdayPicker } from '../../components/pickers/WeekdayPicker';
import { TaskCheckbox } from '../../components/TaskCheckbox';
import { findNearestTaskColor } from '../../domain/loopImport/habitColor';
import { type HabitPlan, hasChanges, lacksWeekday } from '../../domain/loopImport/importPlan';
import { useSetting } from '../../store/hooks';
import { SIZES, SPACING } from '../../theme/tokens';
import { formatRecurrence } from '../tasks/taskText';
import { formatHabitHistory, listHabitNotices } from './importText';

export interface HabitChoice {
  plan: HabitPlan;
  isIncluded: boolean;
}

interface HabitCardProps {
  choice: HabitChoice;
  onChange: (choice: HabitChoice) => void;
}

function WeekdayChoice({ choice, onChange }: HabitCardProps): ReactElement {
  const { t } = useTranslation();
  const weekStart = useSetting('weekStart');
  const { plan } = choice;
  const { repetitionCount, intervalDays } = plan.habit.frequency;
  return (
    <View style={styles.section}>
      <AppText variant="detail" color="onSurfaceVariant">
        {t('loopImport.review.frequency', { count: repetitionCount, intervalDays })}
      </AppText>
      <WeekdayPicker
        label={t('loopImport.review.weekdaysLabel', { title: plan.title })}
        weekdays={plan.recurrence.weekdays}
        weekStart={weekStart}
        onChange={(weekdays) =>
          onChange({ ...choice, plan: { ...plan, recurrence: { ...plan.recurrence, weekdays } } })
        }
      />
    </View>
  );
}

function NoticeList({ notices }: { notices: string[] }): ReactElement {
  return (
    <View style={styles.section}>
      {notices.map((notice) => (
        <View key={notice} style={styles.notice}>
          <View style={styles.noticeIcon}>
            <Icon icon={Info} size="sm" color="onSurfaceVariant" />
          </View>
          <AppText variant="detail" color="onSurfaceVariant" style={styles.text}>
            {notice}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export const HabitCard = memo(function HabitCard({
  choice,
  onChange,
}: HabitCardProps): ReactElement {
  const { t } = useTranslation();
  const weekStart = useSetting('weekStart');
  const { plan, isIncluded } = choice;
  const { habit, existingTask, recurrence } = plan;
  const title = existingTask?.title ?? plan.title;
  const isLeftOut = !isIncluded && hasChanges(plan);
  const notices = isLeftOut ? [] : listHabitNotices(plan);
  const hasWeekdayChoice = isIncluded && !existingTask && recurrence.mode === 'weekdays';

  function formatStatus(): string {
    if (isLeftOut) return t('loopImport.review.leftOut');
    if (existingTask) return t('loopImport.review.alreadyImported');
    if (lacksWeekday(plan)) return t('loopImport.review.noWeekday');
    return formatRecurrence(recurrence, weekStart);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {hasChanges(plan) ? (
          <TaskCheckbox
            label={title}
            shape="round"
            color={existingTask?.color ?? findNearestTaskColor(habit.color)}
            isChecked={isIncluded}
            onChange={(isChecked) => onChange({ plan, isIncluded: isChecked })}
          />
        ) : (
          <View style={styles.upToDateIcon}>
            <Icon icon={CheckCheck} size="lg" color="onSurfaceVariant" />
          </View>
        )}
        <View accessible style={styles.text}>
          <AppText variant="cardTitle" color={isIncluded ? 'onSurface' : 'onSurfaceVariant'}>
            {title}
          </AppText>
          <AppText variant="label" color={isIncluded ? 'onPrimaryContainer' : 'onSurfaceVariant'}>
            {formatStatus()}
          </AppText>
          <AppText variant="detail" color="onSurfaceVariant">
            {formatHabitHistory(plan)}
          </AppText>
        </View>
      </View>
      {hasWeekdayChoice && <WeekdayChoice choice={choice} onChange={onChange} />}
      {notices.length > 0 && <NoticeList notices={notices} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  // The checkbox's touch target supplies the rest of the left padding.
  card: { gap: SPACING.md, paddingLeft: 6, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  upToDateIcon: { width: SIZES.touchTarget, alignItems: 'center' },
  text: { flex: 1, gap: 1 },
  section: { gap: SPACING.xs, paddingLeft: 10 },
  notice: { flexDirection: 'row', gap: SPACING.md },
  noticeIcon: { width: SIZES.checkbox, alignItems: 'center', paddingTop: 1 },
});
