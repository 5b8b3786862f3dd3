import { useLocalSearchParams } from 'expo-router';

import { SendScreen } from '@/components';

type Params = { actionId?: string; text?: string };

const PREFILLED_SUBJECT_LENGTH = 100;

export default function TicketScreen() {
  const { actionId, text = '' } = useLocalSearchParams<Params>();
  const subject = [...text].slice(0, PREFILLED_SUBJECT_LENGTH).join('');

  return (
    <SendScreen actionId={actionId} initialInput={{ kind: 'ticket', subject, description: text }} />
  );
}
