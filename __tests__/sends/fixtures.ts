import { screen, userEvent } from '@testing-library/react-native';

import { buildRecordsAction, markDone } from '@/__tests__/actions/fixtures';
import { contactsReport, noah } from '@/__tests__/families/fixtures';
import { mockApi } from '@/__tests__/support';
import type { IncidentContent, MessageContent, TicketContent } from '@/utils/sends/content';

export const message: MessageContent = {
  kind: 'message',
  arguments: {
    kind: 'message',
    childIds: ['noah'],
    contactIds: ['emma', 'josh'],
    greeting: 'Hi',
    body: 'We need more nappies.',
    signOff: 'Priya',
  },
  children: [noah],
  candidates: [],
  recipients: [
    { contactId: 'emma', name: 'Emma Williams', relation: 'Mother' },
    { contactId: 'josh', name: 'Josh Williams', relation: 'Father' },
  ].map((contact) => ({ ...contact, childName: noah.name, isSelected: true })),
  preview: 'Hi Emma, We need more nappies. Priya',
  fieldErrors: [],
  notes: [],
};

export const incident: IncidentContent = {
  kind: 'incident',
  arguments: { kind: 'incident', childId: 'noah', description: 'Noah fell.', date: '2027-02-09' },
  child: noah,
  candidates: [],
  fieldErrors: [],
  notes: [],
};

export const ticket: TicketContent = {
  kind: 'ticket',
  arguments: { kind: 'ticket', subject: 'Kiosk', description: 'It freezes.', screenshotId: null },
  ticketNumber: null,
  receiptEmail: null,
  fieldErrors: [],
  notes: [],
};

/** Serves one action. An update adds `updateResult` to the content, and a confirm succeeds. */
export function mockSendAction(content, updateResult = {}) {
  let action = buildRecordsAction([], { content });
  mockApi('get', '/contacts', [contactsReport]);
  mockApi('get', '/actions/:id', () => action);

  return {
    action,
    proposals: mockApi('post', '/actions', action),
    updates: mockApi('patch', '/actions/:id', ({ body }) => {
      const updated = { ...content, arguments: body.content, ...updateResult };
      return (action = { ...action, version: action.version + 1, content: updated });
    }),
    confirmations: mockApi('post', '/actions/:id/confirm', () => (action = markDone(action))),
    cancellations: mockApi('post', '/actions/:id/cancel', { ...action, state: 'cancelled' }),
  };
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
