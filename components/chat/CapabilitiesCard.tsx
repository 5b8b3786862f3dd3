import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSendRequest } from '@/hooks/useSendRequest';
import type { Suggestion } from '@/utils/chat/types';

import { ExampleRow } from './ExampleRow';

interface CapabilitiesCardProps {
  examples: Suggestion[];
  showsLink?: boolean;
}

export function CapabilitiesCard({ examples, showsLink = true }: CapabilitiesCardProps) {
  const { t } = useTranslation();
  const { sendRequest, canSend } = useSendRequest();

  return (
    <ListGroup>
      {examples.map(({ tool, text }) => (
        <ExampleRow key={text} tool={tool} text={text} disabled={!canSend} onSend={sendRequest} />
      ))}
      {showsLink && (
        <ListRow
          title={t('chat.seeEverything')}
          titleColor="primary"
          onPress={() => router.push('/capabilities')}
        />
      )}
    </ListGroup>
  );
}
