import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { TaskDraft } from '../domain/tasks/taskDraft';

export type TabParamList = {
  Today: undefined;
  Repeating: undefined;
  Todo: undefined;
  Progress: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Edits the task `taskId`, or creates one that starts from `initialValues`. */
  TaskEditor: { taskId?: string; initialValues?: Partial<TaskDraft> };
  TaskDetail: { taskId: string };
  TaskHistory: { taskId: string };
  /** With `taskId`, starts focus on that task; without it, only shows the timer. */
  Focus: { taskId?: string } | undefined;
  Settings: undefined;
  LoopImport: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

/** For components outside a screen file, which do not receive the `navigation` prop. */
export function useRootNavigation(): RootNavigation {
  return useNavigation();
}
