import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/rows/RowGroup';
import { rowStyles } from '../../components/rows/rowStyles';
import { formatInteger, formatMonths } from '../../i18n/format';
import { SPACING } from '../../theme/tokens';
import { formatHistoryRange } from './backupText';
import type { BackupSummary } from './summarizeBackup';

const COUNT_NAMES = ['routineCount', 'todoCount', 'completionCount', 'focusSessionCount'] as const;

function SummaryRow({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.labelWithValue', { label, value })}
      style={[rowStyles.wrappingLine, styles.row]}
    >
      <AppText color="onSurfaceVariant">{label}</AppText>
      <AppText variant="rowTitle">{value}</AppText>
    </View>
  );
}

export function BackupPreview({ summary }: { summary: BackupSummary }): ReactElement {
  const { t } = useTranslation();
  const { dateRange, unreadableRecordCount, unreadableMonths } = summary;
  const warnings = [
    unreadableRecordCount > 0 &&
      t('backup.summary.unreadableRecords', { count: unreadableRecordCount }),
    unreadableMonths.length > 0 &&
      t('backup.summary.unreadableMonths', { months: formatMonths(unreadableMonths) }),
  ].filter(Boolean);

  return (
    <>
      {warnings.length > 0 && <Banner message={warnings.join(' ')} />}
      <RowGroup dividerInset={SPACING.lg}>
        {COUNT_NAMES.map((name) => (
          <SummaryRow
            key={name}
            label={t(`backup.summary.${name}`)}
            value={formatInteger(summary[name])}
          />
        ))}
        {dateRange && (
          <SummaryRow
            label={t('backup.summary.history')}
            value={formatHistoryRange(dateRange.startDate, dateRange.endDate)}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});
