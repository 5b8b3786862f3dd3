import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CentreHeading } from '@/components/ui/CentreHeading';
import { NoteList } from '@/components/ui/NoteList';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useSelectedCentre } from '@/hooks/useSelectedCentre';
import type { Centre } from '@/utils/api/types';
import type { ChatCard, ChatMessage } from '@/utils/chat/types';

import { ReplyCard } from './ReplyCard';
import { SuggestionChips } from './SuggestionChips';

interface ReplyMessageProps {
  message: ChatMessage;
  /** Suggestions answer the latest reply only. */
  isLatest: boolean;
}

function getCardCentre(card: ChatCard): Centre | undefined {
  if ('action' in card) return card.action.centre;
  if ('report' in card) return card.report.centre;
  return 'centre' in card ? card.centre : undefined;
}

export const ReplyMessage = memo(function ReplyMessage({ message, isLatest }: ReplyMessageProps) {
  const { centreId } = useSelectedCentre();
  const centres = message.cards.map(getCardCentre);
  const hasOtherCentre = centres.some((centre) => centre && centre.id !== centreId);

  return (
    <View testID={`chat-reply-${message.id}`} style={styles.reply}>
      {message.text
        .split('\n')
        .filter(Boolean)
        .map((line) => (
          <Text key={line} selectable variant="message" style={styles.text}>
            {line}
          </Text>
        ))}
      <NoteList notes={message.notes} />
      {message.cards.map((card, index) => {
        const centre = centres[index];
        const startsCentre = hasOtherCentre && centre && centre.id !== centres[index - 1]?.id;
        return (
          <Fragment key={index}>
            {startsCentre && <CentreHeading name={centre.name} />}
            <ReplyCard card={card} />
          </Fragment>
        );
      })}
      {isLatest && <SuggestionChips wrap suggestions={message.suggestions} />}
    </View>
  );
});

const styles = StyleSheet.create({
  reply: { gap: spacing.sm },
  text: { paddingHorizontal: 2 },
});
