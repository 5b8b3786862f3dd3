import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { toolAppearances } from '@/utils/actions/appearance';
import { formatNameList, joinDetails } from '@/utils/format';
import type { CareTaskSummary } from '@/utils/room/careTasks';
import { toolsByCareTask } from '@/utils/room/roomTools';
import type { ChildStatus, ChildTool } from '@/utils/room/types';

interface DueCareSectionProps {
  tasks: CareTaskSummary[];
  isDue: boolean;
  onRecord: (tool: ChildTool, children: ChildStatus[]) => void;
}

export function DueCareSection({ tasks, isDue, onRecord }: DueCareSectionProps) {
  const { t } = useTranslation();
  const shownTasks = tasks.filter((task) => task.isDue === isDue);

  if (shownTasks.length === 0) return null;

  return (
    <Section title={t(isDue ? 'room.due.title' : 'room.due.upcomingTitle')}>
      <ListGroup tone={isDue ? 'warning' : 'neutral'} testID={isDue ? 'due-care' : 'upcoming-care'}>
        {shownTasks.map(({ task, children, timing }) => (
          <ListRow
            key={task}
            leading={<IconTile {...toolAppearances[toolsByCareTask[task]]} />}
            title={t(`room.due.tasks.${task}`)}
            subtitle={joinDetails([
              formatNameList(
                children.map((child) => child.firstName),
                2,
              ),
              timing,
            ])}
            action={
              <Button
                label={t(`room.due.buttons.${task}`)}
                variant="tonal"
                size="compact"
                onPress={() => onRecord(toolsByCareTask[task], children)}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
