import type { ComponentProps, ComponentType, ReactElement } from 'react';

import { TabList } from '../../components/layout/TabList';
import { SectionHeader } from '../../components/SectionHeader';
import type { Task } from '../../domain/tasks/task';
import type { RowPosition } from './TaskSlice';

interface TaskSection<Item extends Task> extends ComponentProps<typeof SectionHeader> {
  /** Empty while the section is collapsed. `count` then gives its size. */
  tasks: Item[];
}

type ListItem<Item extends Task> =
  | { key: string; header: ComponentProps<typeof SectionHeader> }
  | ({ key: string; task: Item } & RowPosition);

interface TaskSectionListProps<Item extends Task> {
  sections: TaskSection<Item>[];
  Row: ComponentType<{ task: Item } & RowPosition>;
  header: ReactElement;
  footer?: ReactElement | null;
}

function toListItems<Item extends Task>({ tasks, ...header }: TaskSection<Item>): ListItem<Item>[] {
  const count = header.count ?? tasks.length;
  if (count === 0) return [];
  const rows = tasks.map((task, index) => ({
    // A task that moves to another section gets a new row.
    key: `${header.title}:${task.id}`,
    task,
    isFirst: index === 0,
    isLast: index === tasks.length - 1,
  }));
  return [{ key: header.title, header: { ...header, count } }, ...rows];
}

/** A tab's virtualized list of titled cards. An empty section is left out. */
export function TaskSectionList<Item extends Task>({
  sections,
  Row,
  header,
  footer,
}: TaskSectionListProps<Item>): ReactElement {
  return (
    <TabList
      data={sections.flatMap(toListItems)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item }) =>
        'header' in item ? (
          <SectionHeader {...item.header} />
        ) : (
          <Row task={item.task} isFirst={item.isFirst} isLast={item.isLast} />
        )
      }
    />
  );
}
