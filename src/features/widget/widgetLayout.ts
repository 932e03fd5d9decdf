import { limitItems } from '../../domain/widget/widgetItems';
import type { WidgetItem, WidgetSnapshot } from '../../domain/widget/widgetSnapshot';
import { FIXED_SHAPE_FONT_SCALE, RADII, SPACING } from '../../theme/tokens';

const COMPACT_BELOW = { width: 250, height: 170 };
const HEADER_HEIGHT = 22;
const FOOTER_HEIGHT = 18;
const ROW_HEIGHT_RANGE = { min: 23, max: 36 };
const PROGRESS_BAR_HEIGHT = 4;

export interface WidgetSize {
  width: number;
  height: number;
}

/** All lengths are in dp. */
export interface WidgetLayout {
  isNarrow: boolean;
  fontScale: number;
  borderRadius: number;
  paddingHorizontal: number;
  paddingVertical: number;
  contentWidth: number;
  headerHeight: number;
  progressBarHeight: number;
  progressBarMargin: number;
  footerHeight: number;
  /** The height below the progress bar, which the rows and the footer share. */
  listHeight: number;
}

interface FittedRows {
  items: WidgetItem[];
  moreCount: number;
  rowHeight: number;
}

export function calculateLayout(size: WidgetSize, systemFontScale: number): WidgetLayout {
  const isNarrow = size.width < COMPACT_BELOW.width;
  const isShort = size.height < COMPACT_BELOW.height;
  // The widget is a bitmap that can neither grow nor scroll, so text scales only where it fits.
  const sizeRatio = Math.min(size.width / COMPACT_BELOW.width, size.height / COMPACT_BELOW.height);
  const fontScale = Math.min(systemFontScale, FIXED_SHAPE_FONT_SCALE, Math.max(1, sizeRatio));
  const paddingHorizontal = isNarrow ? SPACING.md : SPACING.lg;
  const paddingVertical = isShort ? SPACING.sm + SPACING.xxs : SPACING.md + SPACING.xxs;
  const headerHeight = HEADER_HEIGHT * fontScale;
  const progressBarMargin = isShort ? SPACING.xs : SPACING.sm;
  const headerBlockHeight = headerHeight + PROGRESS_BAR_HEIGHT + 2 * progressBarMargin;
  return {
    isNarrow,
    fontScale,
    borderRadius: isNarrow || isShort ? RADII.tile : RADII.card,
    paddingHorizontal,
    paddingVertical,
    contentWidth: size.width - 2 * paddingHorizontal,
    headerHeight,
    progressBarHeight: PROGRESS_BAR_HEIGHT,
    progressBarMargin,
    footerHeight: FOOTER_HEIGHT * fontScale,
    listHeight: size.height - 2 * paddingVertical - headerBlockHeight,
  };
}

export function countTasks(snapshot: WidgetSnapshot): number {
  return snapshot.items.length + snapshot.moreCount;
}

/** Selects the rows that fit `layout`, and spreads them over the available height. */
export function fitRows(snapshot: WidgetSnapshot, layout: WidgetLayout): FittedRows {
  const minRowHeight = ROW_HEIGHT_RANGE.min * layout.fontScale;
  const maxRowHeight = ROW_HEIGHT_RANGE.max * layout.fontScale;
  const hasFooter =
    snapshot.moreCount > 0 || snapshot.items.length * minRowHeight > layout.listHeight;
  const availableHeight = layout.listHeight - (hasFooter ? layout.footerHeight : 0);
  // Some launchers report less than the declared minimum height, such as in landscape.
  const items = limitItems(snapshot.items, Math.max(1, Math.floor(availableHeight / minRowHeight)));
  const evenRowHeight = Math.floor(availableHeight / items.length);
  return {
    items,
    moreCount: countTasks(snapshot) - items.length,
    rowHeight: Math.max(minRowHeight, Math.min(maxRowHeight, evenRowHeight)),
  };
}
