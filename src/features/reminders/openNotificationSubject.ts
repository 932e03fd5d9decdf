import type { NotificationSubject } from '../../domain/reminders/notificationId';
import { findTask } from '../../domain/tasks/taskCollection';
import type { RootNavigation } from '../../navigation/routes';
import { selectDate } from '../../store/actions/dateActions';
import type { AppContext } from '../../store/appContext';

/** Does nothing while an editor is in the stack, because it may hold unsaved text. */
export function openToday(context: AppContext, navigation: RootNavigation): void {
  if (navigation.getState().routes.some(({ name }) => name === 'TaskEditor')) return;
  selectDate(context, null);
  navigation.popTo('Tabs', { screen: 'Today' });
}

function openTask(navigation: RootNavigation, taskId: string): void {
  const { name, params } = navigation.getState().routes.at(-1) ?? {};
  const isOpen = name === 'TaskDetail' && params && 'taskId' in params && params.taskId === taskId;
  // `navigate` would reuse the screen of another task, along with any dialog that is open on it.
  if (!isOpen) navigation.push('TaskDetail', { taskId });
}

/** A task or the timer opens on top of the current screen, so an editor keeps its text. */
export function openNotificationSubject(
  context: AppContext,
  navigation: RootNavigation,
  { kind, occurrence }: NotificationSubject,
): void {
  const task = occurrence && findTask(context.store.getState().data, occurrence.taskId);
  if (task) openTask(navigation, task.id);
  else if (kind === 'phaseEnd') navigation.navigate('Focus');
  else openToday(context, navigation);
}
