import type { JSX } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { t } from '../../i18n';
import type { ColorScheme } from '../../theme/colors';
import { ICON_SIZES, SIZES, SPACING } from '../../theme/tokens';
import type { WidgetLayout } from './widgetLayout';
import { WidgetText } from './WidgetText';

const ICON_PATHS = {
  empty: 'M12 5v14M5 12h14',
  stale: 'M5 12h14M13 6l6 6-6 6',
};

interface WidgetMessageProps {
  state: keyof typeof ICON_PATHS;
  colors: ColorScheme;
  layout: WidgetLayout;
}

export function WidgetMessage({ state, colors, layout }: WidgetMessageProps): JSX.Element {
  const centeredStyle = { alignItems: 'center', justifyContent: 'center' } as const;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24" viewBox="0 0 24 24">
    <path d="${ICON_PATHS[state]}" fill="none" stroke="${colors.primary}" stroke-width="2"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;

  return (
    <FlexWidget style={{ ...centeredStyle, width: layout.contentWidth, height: layout.listHeight }}>
      {layout.listHeight >= 2 * SIZES.touchTarget * layout.fontScale && (
        <FlexWidget
          style={{
            ...centeredStyle,
            width: SIZES.touchTarget,
            height: SIZES.touchTarget,
            marginBottom: SPACING.sm,
            borderRadius: SIZES.touchTarget / 2,
            backgroundColor: colors.primaryContainer,
          }}
        >
          <SvgWidget svg={svg} style={{ width: ICON_SIZES.xl, height: ICON_SIZES.xl }} />
        </FlexWidget>
      )}
      <WidgetText
        text={t(`widget.${state}.title`)}
        variant="rowTitle"
        fontScale={layout.fontScale}
        style={{ color: colors.onSurface }}
      />
      <WidgetText
        text={t(`widget.${state}.hint`)}
        variant="detail"
        fontScale={layout.fontScale}
        style={{ color: colors.onSurfaceVariant }}
      />
    </FlexWidget>
  );
}
