import { useState } from 'react';

import { CentreRoll, Chip, ChipRow } from '@/components';
import { useSelectedCentre } from '@/hooks/useSelectedCentre';

export default function EmergencyRollScreen() {
  const centres = useSelectedCentre().memberships.map(({ centre }) => centre);
  const [selectedCentreId, setSelectedCentreId] = useState<string>();
  const centre = centres.find(({ id }) => id === selectedCentreId) ?? centres.at(0);

  if (!centre) return null;

  // A roll is called at one site, so "All my centres" shows one centre at a time.
  const centreChips = centres.length > 1 && (
    <ChipRow>
      {centres.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          selected={id === centre.id}
          onPress={() => setSelectedCentreId(id)}
        />
      ))}
    </ChipRow>
  );

  return <CentreRoll centre={centre} toolbar={centreChips} />;
}
