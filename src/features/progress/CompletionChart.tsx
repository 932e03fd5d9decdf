import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { isWeeklyRange } from '../../domain/progress/progressReport';
import { type CompletionCount, getCompletionPercent } from '../../domain/tasks/taskStatus';
import { formatInteger, formatPercent } from '../../i18n/format';
import { useAppTheme } from '../../theme/appTheme';
import { RADII } from '../../theme/tokens';
import { ChartCard } from './ChartCard';
import { ChartFrame, type ChartProps } from './ChartFrame';
import { BARE_CHART_PROPS, PLOT_HEIGHT, PLOT_PADDING } from './chartLayout';
import { formatCompletionRate, formatRelativePeriodName } from './progressText';
import { SelectedValue } from './SelectedValue';
import { WeekDays } from './WeekDays';

const MAX_PERCENT = 100;
/** The shortest bar, which makes 0% differ from a period with nothing due. */
const MIN_BAR_PERCENT = 4;
const BAR_WIDTH_FRACTION = 0.64;
// With a `pointerConfig` the library wraps the bars in a View instead of a focusable Pressable.
const POINTER_CONFIG = {};

type BarsProps = Omit<ChartProps, 'onSelect'> & { width: number };

function Bars({ report, selectedPeriod, width }: BarsProps): ReactElement {
  const { colors } = useAppTheme();
  const slotWidth = width / report.periods.length;
  const barWidth = slotWidth * BAR_WIDTH_FRACTION;
  const spacing = slotWidth - barWidth;
  const bars = report.periods.map((period) => {
    const percent = getCompletionPercent(period);
    return {
      value: percent === null ? 0 : Math.max(percent, MIN_BAR_PERCENT),
      frontColor: period === selectedPeriod ? colors.primary : colors.primaryMuted,
    };
  });

  return (
    // A margin replaces `initialSpacing`, which the library applies as two nested paddings.
    <View style={{ marginLeft: spacing / 2 }}>
      <BarChart
        {...BARE_CHART_PROPS}
        data={bars}
        width={width - spacing / 2}
        height={PLOT_HEIGHT}
        yAxisExtraHeight={PLOT_PADDING}
        maxValue={MAX_PERCENT}
        barWidth={barWidth}
        barBorderRadius={Math.min(RADII.bar, barWidth / 2)}
        spacing={spacing}
        initialSpacing={0}
        endSpacing={0}
        pointerConfig={POINTER_CONFIG}
      />
    </View>
  );
}

export function CompletionChart(props: ChartProps): ReactElement {
  const { report, selectedPeriod } = props;
  const { t } = useTranslation();
  const { totals, periods, range } = report;
  const isWeekly = isWeeklyRange(range);
  const formatValue = (count: CompletionCount): string =>
    formatCompletionRate(count) ?? t('progress.completion.nothingDue');

  function getNote(): string | null {
    if (totals.dueCount === 0) return t('progress.completion.nothingDueInRange');
    const isFirstDay = !isWeekly && periods.at(-1)?.dueCount === totals.dueCount;
    return isFirstDay ? t('progress.completion.firstDay') : null;
  }

  return (
    <ChartCard
      title={t('progress.completion.title')}
      total={formatCompletionRate(totals) ?? t('common.noValue')}
      totalDetail={totals.dueCount > 0 ? t('progress.completion.total', { ...totals }) : undefined}
    >
      <ChartFrame
        {...props}
        yLabels={[formatPercent(MAX_PERCENT), formatPercent(MAX_PERCENT / 2), formatInteger(0)]}
        formatValue={formatValue}
        note={getNote()}
        renderPlot={(width) => <Bars {...props} width={width} />}
      />
      <SelectedValue
        periodName={formatRelativePeriodName(report, selectedPeriod.startDate)}
        value={formatValue(selectedPeriod)}
        detail={
          selectedPeriod.dueCount > 0
            ? t('progress.completion.done', { ...selectedPeriod })
            : undefined
        }
      />
      {isWeekly && (
        <WeekDays
          week={selectedPeriod}
          formatFigure={formatCompletionRate}
          formatValue={formatValue}
        />
      )}
    </ChartCard>
  );
}
