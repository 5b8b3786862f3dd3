import type { Action } from '@/utils/actions/types';
import { getSendContent, summariseSend } from '@/utils/sends/content';

import { IncidentDetails } from './IncidentDetails';
import { MessageDetails } from './MessageDetails';
import { TicketDetails } from './TicketDetails';

interface SendDetailsProps {
  action: Action;
}

/** Every field that the action sends. */
export function SendDetails({ action }: SendDetailsProps) {
  const content = getSendContent(action);
  const summary = summariseSend(action);

  switch (content.kind) {
    case 'message':
      return <MessageDetails content={content} summary={summary} />;
    case 'incident':
      return (
        <IncidentDetails content={content} summary={summary} timezone={action.centre.timezone} />
      );
    case 'ticket':
      return <TicketDetails content={content} summary={summary} />;
  }
}
