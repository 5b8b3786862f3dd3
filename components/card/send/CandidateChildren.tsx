import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ActionController } from '@/hooks/useActionController';
import { describeChild } from '@/utils/families/directory';
import type { IncidentContent, MessageContent, SendInput } from '@/utils/sends/content';

interface CandidateChildrenProps {
  controller: ActionController;
  content: MessageContent | IncidentContent;
}

function applyChoice(content: MessageContent | IncidentContent, childId: string): SendInput {
  if (content.kind === 'incident') return { ...content.arguments, childId };
  return {
    ...content.arguments,
    childIds: [...content.arguments.childIds, childId],
    ambiguousChildren: content.arguments.ambiguousChildren?.slice(1),
    contactIds: null,
  };
}

export function CandidateChildren({ controller, content }: CandidateChildrenProps) {
  const { t } = useTranslation();

  return (
    <>
      <Text weight="semibold">{t('actions.whichPerson')}</Text>
      <ListGroup tone="neutral">
        {content.candidates.map((child) => (
          <ListRow
            key={child.id}
            role="radio"
            checked={false}
            disabled={controller.isBusy}
            leading={<Avatar name={child.name} size={36} />}
            title={child.name}
            subtitle={describeChild(child)}
            onPress={() => controller.submitUpdate(applyChoice(content, child.id))}
          />
        ))}
      </ListGroup>
    </>
  );
}
