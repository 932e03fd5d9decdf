import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { getFocusAxisMax } from '../../domain/progress/focusAxis';
import { isWeeklyRange, type ProgressTotals } from '../../domain/progress/progressReport';
import { formatInteger } from '../../i18n/format';
import { useAppTheme } from '../../theme/appTheme';
import { RADII } from '../../theme/tokens';
import { ChartCard } from './ChartCard';
import { ChartFrame, type ChartProps } from './ChartFrame';
import { BARE_CHART_PROPS, PLOT_HEIGHT, PLOT_PADDING } from './chartLayout';
import { formatRelativePeriodName } from './progressText';
import { SelectedValue } from './SelectedValue';
import { WeekDays } from './WeekDays';

/** The library's canvas ends at its zero line, so it extends below the bottom rule. */
const CANVAS_HEIGHT = PLOT_HEIGHT + PLOT_PADDING;
/** The library draws a line chart this much higher than a bar chart. */
const LINE_OFFSET = 1;
const LINE_THICKNESS = 2.5;
const POINT_RADIUS = 3.5;
/** In a narrower slot the points would merge, so only the selected one is marked. */
const MIN_POINT_SLOT_WIDTH = 14;
const MARKER_RADIUS = 6.5;
const MARKER_BORDER_WIDTH = 3;

type LineProps = Omit<ChartProps, 'onSelect'> & { width: number; axisMax: number };

function Line({ report, selectedPeriod, width, axisMax }: LineProps): ReactElement {
  const { colors } = useAppTheme();
  const { periods } = report;
  const slotWidth = width / periods.length;
  const getPointHeight = ({ focusMin }: ProgressTotals): number =>
    PLOT_PADDING + (PLOT_HEIGHT * focusMin) / axisMax;
  const markerStyle = {
    left: (periods.indexOf(selectedPeriod) + 0.5) * slotWidth - MARKER_RADIUS,
    bottom: getPointHeight(selectedPeriod) - MARKER_RADIUS,
    backgroundColor: colors.surface,
    borderColor: colors.primary,
  };

  return (
    <>
      <LineChart
        {...BARE_CHART_PROPS}
        data={periods.map((period) => ({ value: getPointHeight(period) }))}
        width={width}
        height={CANVAS_HEIGHT}
        maxValue={CANVAS_HEIGHT}
        yAxisExtraHeight={PLOT_PADDING + LINE_OFFSET}
        spacing={slotWidth}
        initialSpacing={slotWidth / 2}
        endSpacing={0}
        color={colors.primary}
        thickness={LINE_THICKNESS}
        dataPointsColor={colors.primary}
        dataPointsRadius={POINT_RADIUS}
        hideDataPoints={slotWidth < MIN_POINT_SLOT_WIDTH}
      />
      <View style={[styles.marker, markerStyle]} />
    </>
  );
}

export function FocusChart(props: ChartProps): ReactElement {
  const { report, selectedPeriod } = props;
  const { t } = useTranslation();
  const axisMax = getFocusAxisMax(Math.max(...report.periods.map(({ focusMin }) => focusMin)));
  const formatValue = ({ focusMin }: ProgressTotals): string =>
    t('dates.minutes', { count: focusMin });

  return (
    <ChartCard title={t('progress.focus.title')} total={formatInteger(report.totals.focusMin)}>
      <ChartFrame
        {...props}
        yLabels={[axisMax, axisMax / 2, 0].map(formatInteger)}
        formatValue={formatValue}
        note={report.totals.focusMin === 0 ? t('progress.focus.empty') : null}
        renderPlot={(width) => <Line {...props} width={width} axisMax={axisMax} />}
      />
      <SelectedValue
        periodName={formatRelativePeriodName(report, selectedPeriod.startDate)}
        value={formatValue(selectedPeriod)}
      />
      {isWeeklyRange(report.range) && (
        <WeekDays
          week={selectedPeriod}
          formatFigure={({ focusMin }) => (focusMin > 0 ? formatInteger(focusMin) : null)}
          formatValue={formatValue}
        />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    borderRadius: RADII.full,
    borderWidth: MARKER_BORDER_WIDTH,
  },
});
