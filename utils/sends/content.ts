import i18n from '@/i18n';
import type { Action, ActionSummary } from '@/utils/actions/types';
import type { Schema } from '@/utils/api/types';
import { formatTime, getFirstName } from '@/utils/format';

export type MessageContent = Schema<'MessageContent'>;
export type IncidentContent = Schema<'IncidentContent'>;
export type TicketContent = Schema<'TicketContent'>;
export type SendContent = MessageContent | IncidentContent | TicketContent;
export type SendInput = SendContent['arguments'];
export type Recipient = Schema<'MessageRecipient'>;

export function getSendContent({ content }: Action): SendContent {
  if (content.kind === 'records') throw new Error('Expected a send, but content.kind is records.');
  return content;
}

export function getSelectedRecipients({ recipients }: MessageContent): Recipient[] {
  return recipients.filter(({ isSelected }) => isSelected);
}

export function describeRecipient({ childName, relation }: Recipient): string {
  return i18n.t('sends.message.relationToChild', {
    child: getFirstName(childName),
    relation: relation.toLowerCase(),
  });
}

export function getFailureTitle({ kind }: SendContent): string {
  return i18n.t(kind === 'incident' ? 'actions.notSaved' : 'sends.notSent');
}

function getMessageTitle(content: MessageContent): string {
  const [first, ...others] = getSelectedRecipients(content);
  if (!first) return i18n.t('sends.message.title');
  return others.length === 0
    ? i18n.t('sends.message.titleWithName', { name: first.name })
    : i18n.t('sends.message.titleWithCount', { count: others.length + 1 });
}

export function summariseSend(action: Action): ActionSummary {
  const content = getSendContent(action);
  const time = formatTime(action.confirmedAt ?? action.createdAt, action.centre.timezone);

  switch (content.kind) {
    case 'message':
      return {
        icon: 'email-outline',
        tone: 'primary',
        title: getMessageTitle(content),
        doneLabel: i18n.t('sends.message.sent', { time }),
      };
    case 'incident':
      return {
        icon: 'bandage',
        tone: 'danger',
        title: i18n.t('sends.incident.title'),
        doneTitle: i18n.t('sends.incident.doneTitle', { name: content.child?.name }),
        // A serious incident's instruction stays visible on the collapsed card.
        detail:
          content.notes.find(({ tone }) => tone === 'danger')?.title ??
          i18n.t('sends.incident.doneDetail'),
      };
    case 'ticket':
      return {
        icon: 'lifebuoy',
        tone: 'info',
        title: i18n.t('sends.ticket.title'),
        doneTitle: i18n.t('sends.ticket.titleWithNumber', { number: content.ticketNumber }),
        doneLabel: i18n.t('sends.ticket.logged', { time }),
        detail: content.arguments.subject,
      };
  }
}
