import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import { useHelpAnswer } from '@/hooks/useHelpGuide';

import { HelpAnswerCard } from './HelpAnswerCard';
import { TicketOffer } from './TicketOffer';

interface HelpSearchResultProps {
  question: string;
}

export function HelpSearchResult({ question }: HelpSearchResultProps) {
  const answerQuery = useHelpAnswer(question);

  return (
    <QueryContent query={answerQuery} skeleton={<CardSkeleton cardCount={1} />}>
      {(answer) => (
        <>
          <Text variant="message" aria-live="polite">
            {answer.summary}
          </Text>
          <HelpAnswerCard answer={answer} />
          {answer.sources.length > 0 && <TicketOffer question={question} />}
        </>
      )}
    </QueryContent>
  );
}
