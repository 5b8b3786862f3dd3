import Toast from 'react-native-toast-message';

import { useActionController } from '@/hooks/useActionController';
import { buildDoneToast } from '@/utils/actions/status';
import type { Action } from '@/utils/actions/types';
import { navigateBack } from '@/utils/navigateBack';
import { getSendContent, summariseSend } from '@/utils/sends/content';

import { IncidentForm } from './IncidentForm';
import { MessageForm } from './MessageForm';
import { TicketForm } from './TicketForm';

interface SendEditorProps {
  action: Action;
  isNew: boolean;
}

function handleDone(action: Action) {
  Toast.show(buildDoneToast(action, summariseSend(action)));
  navigateBack();
}

export function SendEditor({ action, isNew }: SendEditorProps) {
  const controller = useActionController(action, handleDone);
  const content = getSendContent(controller.action);

  switch (content.kind) {
    case 'message':
      return <MessageForm content={content} controller={controller} isNew={isNew} />;
    case 'incident':
      return <IncidentForm content={content} controller={controller} isNew={isNew} />;
    case 'ticket':
      return <TicketForm content={content} controller={controller} isNew={isNew} />;
  }
}
