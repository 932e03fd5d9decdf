import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { IsoDate } from '../../domain/dates/calendar';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import type { ColorScheme } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import type { WidgetLayout } from './widgetLayout';
import { WidgetText } from './WidgetText';

interface WidgetHeaderProps {
  date: IsoDate;
  completedCount: number;
  totalCount: number;
  colors: ColorScheme;
  layout: WidgetLayout;
}

function formatProgress(completedCount: number, totalCount: number): string {
  return completedCount === totalCount
    ? t('widget.allDone')
    : t('widget.progress', { completedCount, totalCount });
}

export function WidgetHeader(props: WidgetHeaderProps): JSX.Element {
  const { date, completedCount, totalCount, colors, layout } = props;
  const { isNarrow, fontScale, contentWidth, progressBarHeight } = layout;
  const dateText = formatDate(date, 'short');
  const completedWidth = totalCount === 0 ? 0 : (contentWidth * completedCount) / totalCount;
  const barStyle = { height: progressBarHeight, borderRadius: progressBarHeight / 2 };

  return (
    <FlexWidget>
      <FlexWidget
        style={{
          width: contentWidth,
          height: layout.headerHeight,
          flexDirection: 'row',
          alignItems: 'center',
        }}
      >
        <FlexWidget style={{ flex: 1, width: 0, flexDirection: 'row', alignItems: 'center' }}>
          <WidgetText
            text={isNarrow ? dateText : t('widget.title')}
            variant={isNarrow ? 'control' : 'cardTitle'}
            fontScale={fontScale}
            style={{ color: colors.onSurface }}
          />
          {!isNarrow && (
            <WidgetText
              text={dateText}
              variant="detail"
              fontScale={fontScale}
              style={{ color: colors.onSurfaceVariant, marginLeft: SPACING.md }}
            />
          )}
        </FlexWidget>
        {totalCount > 0 && (
          <WidgetText
            text={formatProgress(completedCount, totalCount)}
            variant="label"
            fontScale={fontScale}
            style={{ color: colors.primary, marginLeft: SPACING.xs }}
          />
        )}
      </FlexWidget>
      <FlexWidget
        style={{
          ...barStyle,
          width: contentWidth,
          marginVertical: layout.progressBarMargin,
          backgroundColor: colors.track,
        }}
      >
        {completedWidth > 0 && (
          <FlexWidget
            style={{ ...barStyle, width: completedWidth, backgroundColor: colors.primary }}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
