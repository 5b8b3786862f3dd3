import { router } from 'expo-router';

import { ActionFrame } from '@/components/card/action/ActionFrame';
import { FieldErrorList } from '@/components/card/action/FieldErrorList';
import { useActionController } from '@/hooks/useActionController';
import type { Action } from '@/utils/actions/types';
import { getFailureTitle, getSendContent, summariseSend } from '@/utils/sends/content';

import { CandidateChildren } from './CandidateChildren';
import { SendDetails } from './SendDetails';

interface SendActionCardProps {
  action: Action;
}

export function SendActionCard({ action: loadedAction }: SendActionCardProps) {
  const controller = useActionController(loadedAction);
  const { action, status } = controller;
  const content = getSendContent(action);
  const hasCandidates = content.kind !== 'ticket' && content.candidates.length > 0;

  return (
    <ActionFrame
      controller={controller}
      summary={summariseSend(action)}
      failureTitle={getFailureTitle(content)}
      isValid={content.fieldErrors.length === 0}
      onEdit={() => router.push({ pathname: `/${content.kind}`, params: { actionId: action.id } })}
    >
      <SendDetails action={action} />
      {status === 'proposed' &&
        (hasCandidates ? (
          <CandidateChildren controller={controller} content={content} />
        ) : (
          <FieldErrorList errors={content.fieldErrors} />
        ))}
    </ActionFrame>
  );
}
