import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabList } from '../components/layout/TabList';
import { SectionHeader } from '../components/SectionHeader';
import { ProgressOverview } from '../features/progress/ProgressOverview';
import { StreakRow } from '../features/progress/StreakRow';
import { StreaksPlaceholder } from '../features/progress/StreaksPlaceholder';
import { useHasProgress } from '../features/progress/useHasProgress';
import { useStreakTasks } from '../features/progress/useStreakTasks';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const { tasks, isLoading } = useStreakTasks();
  const hasStreakSection = useHasProgress() || tasks.length > 0;

  return (
    <TabList
      data={isLoading ? [] : tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item, index }) => (
        <StreakRow task={item} isFirst={index === 0} isLast={index === tasks.length - 1} />
      )}
      ListHeaderComponent={
        <>
          <ProgressOverview />
          {hasStreakSection && <SectionHeader title={t('progress.streaks.title')} />}
        </>
      }
      ListEmptyComponent={hasStreakSection ? <StreaksPlaceholder isLoading={isLoading} /> : null}
    />
  );
}
