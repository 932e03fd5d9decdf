import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { ScrollScreen } from '../components/layout/ScrollScreen';
import { StackHeader } from '../components/layout/StackHeader';
import { MissingTask } from '../features/detail/MissingTask';
import { RecentHistoryCard } from '../features/detail/RecentHistoryCard';
import { TaskFacts } from '../features/detail/TaskFacts';
import { TaskFooter } from '../features/detail/TaskFooter';
import { TaskHeading } from '../features/detail/TaskHeading';
import { TaskMenu } from '../features/detail/TaskMenu';
import { TaskStats } from '../features/detail/TaskStats';
import type { RootScreenProps } from '../navigation/routes';
import { useTask } from '../store/hooks';

export function TaskDetailScreen({
  navigation,
  route,
}: RootScreenProps<'TaskDetail'>): ReactElement {
  const { t } = useTranslation();
  const task = useTask(route.params.taskId);
  if (!task) return <MissingTask onBack={navigation.goBack} />;

  const editButton = (
    <Button
      variant="secondary"
      isCompact
      icon={Pencil}
      label={t('detail.edit')}
      onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
    />
  );
  return (
    <ScrollScreen
      header={<StackHeader onBack={navigation.goBack} action={editButton} />}
      footer={<TaskFooter task={task} />}
    >
      <TaskHeading task={task} />
      <TaskStats task={task} />
      {task.kind === 'repeating' && <RecentHistoryCard task={task} />}
      <TaskFacts task={task} />
      <TaskMenu task={task} />
    </ScrollScreen>
  );
}
