import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useWidgetLink } from '../features/widget/useWidgetLink';
import { ProgressScreen } from '../screens/ProgressScreen';
import { RepeatingScreen } from '../screens/RepeatingScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { TodoScreen } from '../screens/TodoScreen';
import { FloatingControls } from './FloatingControls';
import type { TabParamList } from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderFloatingControls(props: BottomTabBarProps): ReactElement {
  return <FloatingControls {...props} />;
}

/** The root of the stack, so it is mounted for as long as the data is loaded. */
export function TabNavigator(): ReactElement {
  useWidgetLink();
  return (
    <Tabs.Navigator tabBar={renderFloatingControls} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Repeating" component={RepeatingScreen} />
      <Tabs.Screen name="Todo" component={TodoScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
    </Tabs.Navigator>
  );
}
