import { useLocalSearchParams } from 'expo-router';

import { SendScreen } from '@/components';

type Params = { actionId?: string; centreId?: string; childId?: string };

export default function IncidentScreen() {
  const { actionId, centreId, childId } = useLocalSearchParams<Params>();

  return (
    <SendScreen
      actionId={actionId}
      centreId={centreId}
      initialInput={{ kind: 'incident', childId, description: '' }}
    />
  );
}
