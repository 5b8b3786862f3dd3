import { useTranslation } from 'react-i18next';

import { MultilineField } from '@/components/form/MultilineField';
import { TextField } from '@/components/form/TextField';
import type { MessageContent } from '@/utils/sends/content';
import { messageSchema } from '@/utils/sends/validation';

import { RecipientFields } from './RecipientFields';
import { SendForm, type SendFormContext } from './SendForm';

interface MessageFormProps extends SendFormContext {
  content: MessageContent;
}

export function MessageForm({ content, ...context }: MessageFormProps) {
  const { t } = useTranslation();
  const message = content.arguments;
  const initialValues = {
    childIds: message.childIds,
    contactIds: message.contactIds ?? [],
    greeting: message.greeting ?? '',
    body: message.body,
    signOff: message.signOff ?? '',
  };

  return (
    <SendForm
      {...context}
      initialValues={initialValues}
      validationSchema={messageSchema}
      buildInput={(values) => ({ ...message, ...values, ambiguousChildren: [] })}
    >
      <RecipientFields controller={context.controller} content={content} />
      <TextField
        name="greeting"
        label={t('sends.message.greeting')}
        hint={t('sends.message.greetingHint')}
      />
      <MultilineField
        name="body"
        label={t('sends.message.body')}
        placeholder={t('sends.message.bodyPlaceholder')}
      />
      <MultilineField name="signOff" label={t('sends.message.signOff')} />
    </SendForm>
  );
}
