import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { NoteList } from '@/components/ui/NoteList';
import { spacing } from '@/constants/theme';
import type { Schema } from '@/utils/api/types';

import { HelpSourceLink } from './HelpSourceLink';
import { HelpSteps } from './HelpSteps';
import { TicketOffer } from './TicketOffer';

interface HelpAnswerCardProps {
  /** The caller shows `answer.summary` above the card. */
  answer: Schema<'HelpAnswer'>;
}

export function HelpAnswerCard({ answer }: HelpAnswerCardProps) {
  if (answer.sources.length === 0) return <TicketOffer question={answer.question} />;

  return (
    <Card testID="help-answer">
      <HelpSteps steps={answer.steps} />
      <NoteList notes={answer.notes} />
      <View style={styles.sources}>
        {answer.sources.map((source) => (
          <HelpSourceLink key={source.slug} source={source} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sources: { marginVertical: -spacing.sm },
});
