import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { findOverlap } from '../../domain/tasks/overlap';
import type { Task } from '../../domain/tasks/task';
import { formatRelativeDate, joinFacts } from '../../i18n/format';
import { useAppState, useToday } from '../../store/hooks';
import { formatTaskTime } from '../tasks/taskText';

/** Names a task whose time collides with `task`. It never blocks Save. */
export function OverlapHint({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const data = useAppState((state) => state.data);
  const overlap = findOverlap(data, task, today);
  if (overlap === null) return null;

  const time = formatTaskTime(overlap.task, data.settings.use24h);
  return (
    <Banner
      icon={Layers}
      title={t('editor.overlap', { title: overlap.task.title })}
      message={joinFacts(formatRelativeDate(overlap.date, today), time)}
    />
  );
}
