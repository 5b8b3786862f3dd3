import { useField, useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/form/FieldFrame';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { ActionController } from '@/hooks/useActionController';
import { describeRecipient, type MessageContent } from '@/utils/sends/content';
import { mergeRecipientSelection } from '@/utils/sends/selection';
import { toggleIds } from '@/utils/toggleIds';

import { ChildField } from './ChildField';

interface RecipientFieldsProps {
  controller: ActionController;
  content: MessageContent;
}

const COLLAPSED_ROW_COUNT = 3;

export function RecipientFields({ controller, content }: RecipientFieldsProps) {
  const { t } = useTranslation();
  const { setValues } = useFormikContext<{ childIds: string[]; contactIds: string[] }>();
  const [{ value: contactIds }, { error }, { setValue: setContactIds }] =
    useField<string[]>('contactIds');
  const [isExpanded, setIsExpanded] = useState(false);
  const { recipients } = content;
  const isCollapsed = !isExpanded && recipients.length > COLLAPSED_ROW_COUNT + 1;
  const noRecipientError = content.fieldErrors.find(({ code }) => code === 'no_recipient');

  /** The server decides who can be messaged about the children. */
  async function changeChildren(childIds: string[]) {
    const input = { ...content.arguments, childIds, ambiguousChildren: [], contactIds: null };
    const updated = await controller.updateAction(input);
    if (updated?.content.kind !== 'message') return;
    const mergedIds = mergeRecipientSelection(recipients, contactIds, updated.content.recipients);
    await setValues((values) => ({ ...values, childIds, contactIds: mergedIds }));
  }

  return (
    <>
      <ChildField
        controller={controller}
        selectedChildren={content.children}
        allowsMultiple
        onChange={(childIds) => void changeChildren(childIds)}
      />
      {content.children.length > 0 && (
        <FieldFrame
          label={t('sends.message.recipients')}
          error={error ?? noRecipientError?.message}
        >
          {recipients.length > 0 && (
            <ListGroup>
              {recipients
                .slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : undefined)
                .map((recipient) => (
                  <ListRow
                    key={recipient.contactId}
                    role="checkbox"
                    checked={contactIds.includes(recipient.contactId)}
                    title={recipient.name}
                    subtitle={describeRecipient(recipient)}
                    onPress={() => void setContactIds(toggleIds(contactIds, [recipient.contactId]))}
                  />
                ))}
              {isCollapsed && (
                <ListRow
                  title={t('sends.message.showAll', { count: recipients.length })}
                  titleColor="primary"
                  subtitle={t('sends.message.separateCopies')}
                  onPress={() => setIsExpanded(true)}
                />
              )}
            </ListGroup>
          )}
        </FieldFrame>
      )}
    </>
  );
}
