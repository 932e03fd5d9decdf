export const PLOT_HEIGHT = 88;
/** Space above and below the plot, so that a point on the top or bottom rule is not clipped. */
export const PLOT_PADDING = 10;

/**
 * Reduces a gifted-charts chart to its marks. `ChartFrame` draws the axes, so that both charts
 * align, and overlays the press targets, because the library has no accessibility props.
 */
export const BARE_CHART_PROPS = {
  hideAxesAndRules: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  disableScroll: true,
  // The library runs its JavaScript-driven entrance animations even without `isAnimated`.
  animationDuration: 0,
};
