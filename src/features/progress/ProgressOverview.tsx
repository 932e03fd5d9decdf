import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListHeader } from '../../components/layout/ListHeader';
import { TabHeader } from '../../components/layout/TabHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { IsoDate } from '../../domain/dates/calendar';
import {
  getRangeStartDate,
  PROGRESS_RANGES,
  type ProgressRange,
  type ProgressReport,
} from '../../domain/progress/progressReport';
import { useAppTheme } from '../../theme/appTheme';
import { SPACING } from '../../theme/tokens';
import { CompletionChart } from './CompletionChart';
import { FocusChart } from './FocusChart';
import { formatDateRange } from './progressText';
import { useHasProgress } from './useHasProgress';
import { useProgressReport } from './useProgressReport';
import { useVisibleState } from './useVisibleState';

/** About the height of the two charts, so that the streaks do not jump into view meanwhile. */
const LOADING_HEIGHT = 420;

function LoadingCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Card aria-busy style={styles.loading}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="detail" color="onSurfaceVariant">
        {t('storage.loadingHistory')}
      </AppText>
    </Card>
  );
}

/** Both charts share one selection, which is the current period until the user picks another. */
function Charts({ report }: { report: ProgressReport }): ReactElement | null {
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const { periods } = report;
  const selectedPeriod =
    periods.find(({ startDate }) => startDate === selectedDate) ?? periods.at(-1);
  if (!selectedPeriod) return null;

  const chartProps = { report, selectedPeriod, onSelect: setSelectedDate };
  return (
    <>
      <CompletionChart {...chartProps} />
      <FocusChart {...chartProps} />
    </>
  );
}

/** Everything above the streaks: the title, the range selector and the charts. */
export function ProgressOverview(): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState<ProgressRange>('days7');
  const today = useVisibleState((state) => state.now.date);
  const weekStart = useVisibleState((state) => state.data.settings.weekStart);
  const hasProgress = useHasProgress();
  const report = useProgressReport(range, today, weekStart);
  const options = PROGRESS_RANGES.map((value) => ({ value, label: t(`progress.range.${value}`) }));

  return (
    <ListHeader>
      <TabHeader
        title={t('progress.title')}
        caption={formatDateRange(getRangeStartDate(range, today, weekStart), today)}
      />
      {hasProgress ? (
        <>
          <SegmentedControl
            label={t('progress.range.label')}
            options={options}
            value={range}
            onChange={setRange}
          />
          {report ? <Charts key={range} report={report} /> : <LoadingCard />}
        </>
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={t('progress.empty.title')}
          message={t('progress.empty.message')}
        />
      )}
    </ListHeader>
  );
}

const styles = StyleSheet.create({
  loading: {
    minHeight: LOADING_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
});
