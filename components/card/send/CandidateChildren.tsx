import { CandidateOptions } from '@/components/card/action/CandidateOptions';
import type { ActionController } from '@/hooks/useActionController';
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
  return (
    <CandidateOptions
      candidates={content.candidates}
      disabled={controller.isBusy}
      onSelect={(childId) => void controller.updateAction(applyChoice(content, childId))}
    />
  );
}
