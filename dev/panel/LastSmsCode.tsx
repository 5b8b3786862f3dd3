import { Section, Text } from '@/components';

import { listSentSms } from '../devApi';
import { useDevQuery } from './useDevQuery';

export function LastSmsCode() {
  const { data: messages, error } = useDevQuery('sms', listSentSms);
  const message = messages?.at(0);

  return (
    <Section title="Last SMS code" detail={message?.to}>
      {message ? (
        <Text variant="title" tabular selectable testID="last-sms-code">
          {message.code}
        </Text>
      ) : (
        <Text color="textMuted">{error ? error.message : 'None sent yet.'}</Text>
      )}
    </Section>
  );
}
