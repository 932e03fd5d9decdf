import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { SwipeAction } from '../../components/rows/SwipeRow';
import type { IsoDate } from '../../domain/dates/calendar';
import type { Task } from '../../domain/tasks/task';
import type { TaskStatus } from '../../domain/tasks/taskStatus';
import { t } from '../../i18n';
import {
  moveTodoToTomorrow,
  setCompletion,
  setOccurrenceMark,
  setTaskPaused,
} from '../../store/actions/taskActions';
import type { AppContext } from '../../store/appContext';

/** One action on a task. A row offers it as a swipe and as an accessibility action. */
export type TaskCommand = SwipeAction;

export function createCompletionCommand(
  context: AppContext,
  task: Task,
  date: IsoDate,
  status: TaskStatus,
): TaskCommand {
  const isDone = status === 'done';
  return {
    icon: isDone ? Undo2 : Check,
    label: t(isDone ? 'tasks.actions.reopen' : 'tasks.actions.complete'),
    tone: 'primary',
    onTrigger: () => setCompletion(context, task.id, date, !isDone),
  };
}

export function createSkipCommand(
  context: AppContext,
  task: Task,
  date: IsoDate,
  status: TaskStatus,
): TaskCommand {
  const isSkipped = status === 'skipped';
  return {
    icon: isSkipped ? Undo2 : SkipForward,
    label: t(isSkipped ? 'tasks.actions.unskip' : 'tasks.actions.skip'),
    tone: 'neutral',
    onTrigger: () => setOccurrenceMark(context, task.id, date, isSkipped ? null : 'skipped'),
  };
}

export function createMoveCommand(context: AppContext, task: Task): TaskCommand {
  return {
    icon: CalendarArrowDown,
    label: t('tasks.actions.moveToTomorrow'),
    tone: 'neutral',
    onTrigger: () => moveTodoToTomorrow(context, task.id),
  };
}

export function createPauseCommand(context: AppContext, task: Task): TaskCommand {
  return {
    icon: task.paused ? Play : Pause,
    label: t(task.paused ? 'tasks.actions.resume' : 'tasks.actions.pause'),
    tone: 'primary',
    onTrigger: () => setTaskPaused(context, task.id, !task.paused),
  };
}

export function createDeleteCommand(onTrigger: () => void): TaskCommand {
  return { icon: Trash2, label: t('tasks.actions.delete'), tone: 'error', onTrigger };
}
