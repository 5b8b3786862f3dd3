import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { MultilineField } from '@/components/form/MultilineField';
import { TextField } from '@/components/form/TextField';
import type { TicketContent } from '@/utils/sends/content';
import { ticketSchema } from '@/utils/sends/validation';

import { ScreenshotField } from './ScreenshotField';
import { SendForm, type SendFormContext } from './SendForm';

interface TicketFormProps extends SendFormContext {
  content: TicketContent;
}

const CATEGORIES = ['technical', 'account', 'billing', 'staffing', 'enrolments', 'other'] as const;

export function TicketForm({ content, ...context }: TicketFormProps) {
  const { t } = useTranslation();

  return (
    <SendForm
      {...context}
      initialValues={content.arguments}
      validationSchema={ticketSchema}
      buildInput={(values) => values}
    >
      <TextField
        name="subject"
        label={t('sends.ticket.subject')}
        placeholder={t('sends.ticket.subjectPlaceholder')}
      />
      <MultilineField
        name="description"
        label={t('sends.ticket.description')}
        placeholder={t('sends.ticket.descriptionPlaceholder')}
      />
      <ChoiceField
        name="category"
        label={t('sends.ticket.category')}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`sends.ticket.categories.${value}`),
        }))}
      />
      <ScreenshotField name="screenshotId" centreId={context.controller.action.centre.id} />
    </SendForm>
  );
}
