import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { IsoDate } from '../../domain/dates/calendar';
import type { WidgetSnapshot } from '../../domain/widget/widgetSnapshot';
import type { ColorScheme } from '../../theme/colors';
import { describeWidget } from './describeWidget';
import { TODAY_URL } from './widgetConfig';
import { WidgetHeader } from './WidgetHeader';
import { countTasks, type WidgetLayout } from './widgetLayout';
import { WidgetMessage } from './WidgetMessage';
import { WidgetTaskList } from './WidgetTaskList';

interface TodayWidgetProps {
  date: IsoDate;
  /** Null when no snapshot is stored for `date`. */
  snapshot: WidgetSnapshot | null;
  colors: ColorScheme;
  layout: WidgetLayout;
}

/**
 * The library calls this component and its children as plain functions, so they can use no hook
 * and return no fragment or null.
 */
export function TodayWidget({ date, snapshot, colors, layout }: TodayWidgetProps): JSX.Element {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URL }}
      accessibilityLabel={describeWidget(date, snapshot)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: layout.paddingHorizontal,
        paddingVertical: layout.paddingVertical,
        borderRadius: layout.borderRadius,
        backgroundColor: colors.surface,
      }}
    >
      <WidgetHeader
        date={date}
        completedCount={snapshot?.completedCount ?? 0}
        totalCount={snapshot ? countTasks(snapshot) : 0}
        colors={colors}
        layout={layout}
      />
      {snapshot && snapshot.items.length > 0 ? (
        <WidgetTaskList snapshot={snapshot} colors={colors} layout={layout} />
      ) : (
        <WidgetMessage state={snapshot ? 'empty' : 'stale'} colors={colors} layout={layout} />
      )}
    </FlexWidget>
  );
}
