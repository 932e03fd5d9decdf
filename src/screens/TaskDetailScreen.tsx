import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { ScrollScreen } from '../components/layout/ScrollScreen';
import { StackHeader } from '../components/layout/StackHeader';
import { useTextScaledWindow } from '../components/layout/useTextScaledWindow';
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
  const { isShort } = useTextScaledWindow();
  if (!task) return <MissingTask onBack={navigation.goBack} />;

  // In a short window this button moves to the header, so that the footer has one row.
  const focusButtonProps = {
    icon: Timer,
    label: t('tasks.actions.startFocus'),
    onPress: () => navigation.navigate('Focus', { taskId: task.id }),
  };
  const headerActions = (
    <>
      {isShort && <IconButton {...focusButtonProps} color="primary" />}
      <Button
        variant="secondary"
        isCompact
        icon={Pencil}
        label={t('detail.edit')}
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
      />
    </>
  );
  return (
    <ScrollScreen
      header={<StackHeader onBack={navigation.goBack} action={headerActions} />}
      footer={
        <TaskFooter task={task}>
          {!isShort && <Button {...focusButtonProps} variant="secondary" />}
        </TaskFooter>
      }
    >
      <TaskHeading task={task} />
      <TaskStats task={task} />
      {task.kind === 'repeating' && <RecentHistoryCard task={task} />}
      <TaskFacts task={task} />
      <TaskMenu task={task} />
    </ScrollScreen>
  );
}
