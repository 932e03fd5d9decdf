import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ScreenNoticeContext } from '../components/layout/Screen';
import { SaveFailureBanner } from '../features/storage/SaveFailureBanner';
import { FocusScreen } from '../screens/FocusScreen';
import { LoopImportScreen } from '../screens/LoopImportScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TaskDetailScreen } from '../screens/TaskDetailScreen';
import { TaskEditorScreen } from '../screens/TaskEditorScreen';
import { TaskHistoryScreen } from '../screens/TaskHistoryScreen';
import { useAppTheme } from '../theme/appTheme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_NOTICE = <SaveFailureBanner />;

export function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  return (
    <NavigationContainer theme={theme.navigation} documentTitle={{ enabled: false }}>
      <ScreenNoticeContext value={SCREEN_NOTICE}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="TaskEditor"
            component={TaskEditorScreen}
            options={{ animation: 'fade_from_bottom' }}
          />
          <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
          <Stack.Screen name="TaskHistory" component={TaskHistoryScreen} />
          <Stack.Screen name="Focus" component={FocusScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="LoopImport" component={LoopImportScreen} />
        </Stack.Navigator>
      </ScreenNoticeContext>
    </NavigationContainer>
  );
}
