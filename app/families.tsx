import { useLocalSearchParams } from 'expo-router';

import { FamilyDirectory } from '@/components';
import { useSelectedCentre } from '@/hooks/useSelectedCentre';

export default function FamiliesScreen() {
  const { view, centreId } = useLocalSearchParams<{ view?: string; centreId?: string }>();
  const { centreId: selectedCentreId } = useSelectedCentre();

  return (
    <FamilyDirectory
      centreId={centreId ?? selectedCentreId}
      initialView={view === 'balances' ? 'balances' : 'children'}
    />
  );
}
