import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetItem, WidgetSnapshot } from '../../domain/widget/widgetSnapshot';
import { t } from '../../i18n';
import type { ColorScheme } from '../../theme/colors';
import { SPACING, TYPE_SCALE } from '../../theme/tokens';
import { WidgetCheckbox } from './WidgetCheckbox';
import { fitRows, type WidgetLayout } from './widgetLayout';
import { WidgetText } from './WidgetText';

/** An upper bound on the mean character width of a time such as "10:00 AM", in em. */
const TIME_CHARACTER_WIDTH_EM = 0.6;

interface WidgetTaskListProps {
  snapshot: WidgetSnapshot;
  colors: ColorScheme;
  layout: WidgetLayout;
}

/** The library cannot measure text, so the column width comes from the longest time's length. */
function calculateTimeWidth(items: WidgetItem[], fontScale: number): number {
  const characterCount = Math.max(...items.map((item) => item.time?.length ?? 0));
  return characterCount * TIME_CHARACTER_WIDTH_EM * TYPE_SCALE.caption.fontSize * fontScale;
}

export function WidgetTaskList({ snapshot, colors, layout }: WidgetTaskListProps): JSX.Element {
  const { isNarrow, fontScale, contentWidth } = layout;
  const { items, moreCount, rowHeight } = fitRows(snapshot, layout);
  const timeWidth = calculateTimeWidth(items, fontScale);
  const columnGap = isNarrow ? SPACING.sm - SPACING.xxs : SPACING.sm + SPACING.xxs;

  return (
    <FlexWidget>
      {items.map((item, index) => (
        <FlexWidget
          key={index}
          style={{
            width: contentWidth,
            height: rowHeight,
            flexDirection: 'row',
            alignItems: 'center',
          }}
        >
          <WidgetCheckbox item={item} colors={colors} fontScale={fontScale} />
          {timeWidth > 0 && (
            <WidgetText
              text={item.time ?? ''}
              variant="caption"
              fontScale={fontScale}
              style={{ width: timeWidth, marginLeft: columnGap, color: colors.onSurfaceVariant }}
            />
          )}
          <FlexWidget style={{ flex: 1, width: 0, marginLeft: columnGap }}>
            <WidgetText
              text={item.title}
              variant={isNarrow ? 'label' : 'control'}
              fontScale={fontScale}
              style={{ color: item.done ? colors.onSurfaceVariant : colors.onSurface }}
            />
          </FlexWidget>
        </FlexWidget>
      ))}
      {moreCount > 0 && (
        <FlexWidget style={{ height: layout.footerHeight, justifyContent: 'flex-end' }}>
          <WidgetText
            text={t('widget.more', { count: moreCount })}
            variant="caption"
            fontScale={fontScale}
            style={{ color: colors.onSurfaceVariant }}
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
