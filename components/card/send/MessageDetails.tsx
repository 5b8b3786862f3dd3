import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardHeader } from '@/components/ui/CardHeader';
import { DetailRow } from '@/components/ui/DetailRow';
import { spacing } from '@/constants/theme';
import type { ActionSummary } from '@/utils/actions/types';
import { formatNameList } from '@/utils/format';
import {
  describeRecipient,
  getSelectedRecipients,
  type MessageContent,
} from '@/utils/sends/content';

import { QuotedText } from './QuotedText';

interface MessageDetailsProps {
  content: MessageContent;
  summary: ActionSummary;
}

export function MessageDetails({ content, summary }: MessageDetailsProps) {
  const { t } = useTranslation();
  const recipients = getSelectedRecipients(content);
  const [first] = recipients;

  if (!first || recipients.length === 1) {
    const childNames = formatNameList(content.children.map(({ name }) => name));
    return (
      <>
        <CardHeader {...summary} subtitle={first ? describeRecipient(first) : childNames} />
        <QuotedText text={content.preview} />
      </>
    );
  }

  return (
    <>
      <CardHeader {...summary} subtitle={t('sends.message.separateCopies')} />
      <View style={styles.recipients}>
        {content.children.map((child) => {
          const names = recipients
            .filter(({ childName }) => childName === child.name)
            .map(({ name }) => name);
          return (
            names.length > 0 && (
              <DetailRow key={child.id} label={child.firstName} value={names.join(', ')} />
            )
          );
        })}
      </View>
      <QuotedText
        label={t('sends.message.previewFor', { name: first.name })}
        text={content.preview}
      />
    </>
  );
}

const styles = StyleSheet.create({
  recipients: { gap: spacing.xs },
});
