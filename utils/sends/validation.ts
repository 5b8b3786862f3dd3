import { array, object, string } from 'yup';

import i18n from '@/i18n';

const MAX_GREETING_LENGTH = 40;
const MAX_LINE_LENGTH = 200;
const MAX_DETAIL_LENGTH = 500;
const MAX_TEXT_LENGTH = 4000;

/** Reports an error, whereas the input's `maxLength` would silently truncate pasted text. */
function limitText(max: number) {
  return string().trim().max(max, i18n.t('sends.tooLong', { max }));
}

export const messageSchema = object({
  childIds: array().min(1, i18n.t('sends.message.childrenRequired')),
  greeting: limitText(MAX_GREETING_LENGTH),
  body: limitText(MAX_TEXT_LENGTH).required(i18n.t('sends.message.bodyRequired')),
  signOff: limitText(MAX_DETAIL_LENGTH),
});

export const incidentSchema = object({
  childIds: array().min(1, i18n.t('sends.incident.childRequired')),
  location: limitText(MAX_LINE_LENGTH),
  description: limitText(MAX_TEXT_LENGTH).required(i18n.t('sends.incident.descriptionRequired')),
  injury: limitText(MAX_DETAIL_LENGTH),
  firstAid: limitText(MAX_DETAIL_LENGTH),
  witnesses: limitText(MAX_DETAIL_LENGTH),
});

export const ticketSchema = object({
  subject: limitText(MAX_LINE_LENGTH).required(i18n.t('sends.ticket.subjectRequired')),
  description: limitText(MAX_TEXT_LENGTH).required(i18n.t('sends.ticket.descriptionRequired')),
});
