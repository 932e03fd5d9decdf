import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { ListHeader } from '../components/layout/ListHeader';
import { TabHeader } from '../components/layout/TabHeader';
import { groupRepeatingTasks } from '../domain/tasks/taskGroups';
import { RepeatingRow } from '../features/tasks/RepeatingRow';
import { TaskSectionList } from '../features/tasks/TaskSectionList';
import { joinFacts } from '../i18n/format';
import { useAppState } from '../store/hooks';

export function RepeatingScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'tasks' });
  const { active, paused } = groupRepeatingTasks(useAppState((state) => state.data.tasks));
  const isEmpty = active.length + paused.length === 0;
  const counts = joinFacts(
    t('repeating.activeCount', { count: active.length }),
    paused.length > 0 ? t('repeating.pausedCount', { count: paused.length }) : null,
  );

  return (
    <TaskSectionList
      Row={RepeatingRow}
      sections={[
        { title: t('repeating.active'), tasks: active },
        { title: t('repeating.paused'), tasks: paused },
      ]}
      header={
        <ListHeader>
          <TabHeader
            title={t('tabs.Repeating')}
            caption={isEmpty ? t('repeating.emptyCaption') : counts}
          />
          {isEmpty && (
            <EmptyState
              icon={Repeat}
              title={t('repeating.emptyTitle')}
              message={t('repeating.emptyMessage')}
            />
          )}
        </ListHeader>
      }
    />
  );
}
