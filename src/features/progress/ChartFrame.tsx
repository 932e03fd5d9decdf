import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { IsoDate } from '../../domain/dates/calendar';
import type { PeriodProgress, ProgressReport } from '../../domain/progress/progressReport';
import { useAppTheme } from '../../theme/appTheme';
import { DENSE_ROW_FONT_SCALE, RADII, SIZES, SPACING, TYPE_SCALE } from '../../theme/tokens';
import { PLOT_HEIGHT, PLOT_PADDING } from './chartLayout';
import { formatPeriodName, listAxisLabels } from './progressText';

const Y_AXIS_WIDTH = 36;
const X_LABEL_WIDTH = 56;
const X_AXIS_HEIGHT = 18;
const AXIS_TEXT_PROPS = {
  variant: 'axis',
  numberOfLines: 1,
  maxFontSizeMultiplier: DENSE_ROW_FONT_SCALE,
} as const;

export interface ChartProps {
  report: ProgressReport;
  selectedPeriod: PeriodProgress;
  onSelect: (startDate: IsoDate) => void;
}

interface ChartFrameProps extends ChartProps {
  /** The labels of the top, middle and bottom rule. */
  yLabels: string[];
  /** Returns the value part of a period's accessible name. */
  formatValue: (period: PeriodProgress) => string;
  /** Explains a plot that has few marks or none. */
  note: string | null;
  renderPlot: (width: number) => ReactNode;
}

function Rules({ labels }: { labels: string[] }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.rules}>
      {labels.map((label) => (
        <View key={label} style={[styles.rule, { backgroundColor: colors.outlineVariant }]}>
          <AppText {...AXIS_TEXT_PROPS} color="onSurfaceVariant" style={styles.yLabel}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function XAxis({ report, selectedPeriod }: Omit<ChartProps, 'onSelect'>): ReactElement {
  const labels = useMemo(() => listAxisLabels(report), [report]);
  // Centered under the narrow last bar of 30, a label would reach the card's border.
  const endAlignedIndex = report.range === 'days30' ? labels.length - 1 : null;
  return (
    <View aria-hidden style={styles.xAxis}>
      {labels.map((label, index) => (
        <View key={index} style={styles.xSlot}>
          {label !== null && (
            <View style={[styles.xLabel, index === endAlignedIndex && styles.endAlignedLabel]}>
              <AppText
                {...AXIS_TEXT_PROPS}
                color={report.periods[index] === selectedPeriod ? 'onSurface' : 'onSurfaceVariant'}
              >
                {label}
              </AppText>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

/** Axes around a plot, and one labelled press target over each period. */
export function ChartFrame({
  report,
  selectedPeriod,
  onSelect,
  yLabels,
  formatValue,
  note,
  renderPlot,
}: ChartFrameProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [plotWidth, setPlotWidth] = useState(0);

  return (
    <View style={styles.frame}>
      <Rules labels={yLabels} />
      <View
        aria-hidden
        testID="chart-plot"
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {plotWidth > 0 && renderPlot(plotWidth)}
      </View>
      <XAxis report={report} selectedPeriod={selectedPeriod} />
      {note !== null && (
        <View style={styles.noteArea}>
          <AppText
            variant="detail"
            color="onSurfaceVariant"
            isCentered
            maxFontSizeMultiplier={DENSE_ROW_FONT_SCALE}
            style={[styles.note, { backgroundColor: colors.surface }]}
          >
            {note}
          </AppText>
        </View>
      )}
      <View style={[StyleSheet.absoluteFill, styles.targets]}>
        {report.periods.map((period) => (
          <Touchable
            key={period.startDate}
            aria-label={t('progress.valueLabel', {
              period: formatPeriodName(report.range, period.startDate),
              value: formatValue(period),
            })}
            accessibilityState={{ selected: period === selectedPeriod }}
            onPress={() => onSelect(period.startDate)}
            style={styles.target}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginLeft: Y_AXIS_WIDTH },
  rules: {
    position: 'absolute',
    top: PLOT_PADDING,
    left: 0,
    right: 0,
    height: PLOT_HEIGHT + SIZES.border,
    justifyContent: 'space-between',
  },
  rule: { height: SIZES.border },
  yLabel: { position: 'absolute', left: -Y_AXIS_WIDTH, top: -TYPE_SCALE.axis.lineHeight / 2 },
  plot: { height: PLOT_HEIGHT + 2 * PLOT_PADDING, pointerEvents: 'none' },
  xAxis: { height: X_AXIS_HEIGHT, flexDirection: 'row' },
  xSlot: { flex: 1, alignItems: 'center' },
  xLabel: { position: 'absolute', width: X_LABEL_WIDTH, alignItems: 'center' },
  endAlignedLabel: { right: -SPACING.sm, alignItems: 'flex-end' },
  noteArea: {
    position: 'absolute',
    top: PLOT_PADDING,
    left: 0,
    right: 0,
    height: PLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  note: { maxWidth: 210, paddingHorizontal: SPACING.sm },
  targets: { flexDirection: 'row' },
  target: { flex: 1, borderRadius: RADII.bar },
});
