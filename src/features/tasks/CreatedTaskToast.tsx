import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Toast } from '../../components/Toast';
import type { Task } from '../../domain/tasks/task';
import { type TabParamList, useRootNavigation } from '../../navigation/routes';
import type { AppState } from '../../store/appState';
import { useAppContext } from '../../store/hooks';
import { selectDayTasks } from '../today/selectDayTasks';

const LIST_TABS = { repeating: 'Repeating', oneTime: 'Todo' } as const;

type TabName = keyof TabParamList;

function isListedOn(tab: TabName, task: Task, state: AppState): boolean {
  if (tab !== 'Today') return tab === LIST_TABS[task.kind];
  return selectDayTasks(state, state.selectedDate ?? state.now.date).includes(task);
}

/** Says where a new task went if the tab that the user returns to does not list it. */
export function CreatedTaskToast({ activeTab }: { activeTab: TabName }): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useAppContext();
  const navigation = useRootNavigation();
  const [unlistedTask, setUnlistedTask] = useState<Task | null>(null);

  const handleStateChange = useEffectEvent((state: AppState, previous: AppState) => {
    const task = state.createdTask;
    if (task === null || task === previous.createdTask) return;
    setUnlistedTask(isListedOn(activeTab, task, state) ? null : task);
  });
  useEffect(
    () => store.subscribe((state, previous) => handleStateChange(state, previous)),
    [store],
  );

  if (unlistedTask === null) return null;
  const listTab = LIST_TABS[unlistedTask.kind];

  function showList(): void {
    setUnlistedTask(null);
    navigation.navigate('Tabs', { screen: listTab });
  }

  return (
    <Toast
      key={unlistedTask.id}
      message={t('tasks.created.message', { list: t(`tasks.tabs.${listTab}`) })}
      action={{ label: t('tasks.created.show'), onPress: showList }}
      onExpire={() => setUnlistedTask(null)}
    />
  );
}
