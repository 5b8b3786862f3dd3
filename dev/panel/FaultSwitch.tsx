import { useMutation, useQueryClient } from '@tanstack/react-query';

import { Chip, ChipRow, Section } from '@/components';

import { type FaultMode, getFault, setFault } from '../devApi';
import { useDevQuery } from './useDevQuery';

const FAULTS: { mode: FaultMode; label: string }[] = [
  { mode: 'none', label: 'None' },
  { mode: 'forbidden', label: '403' },
  { mode: 'timeout', label: 'Timeout' },
  { mode: 'offline', label: 'Offline' },
];

export function FaultSwitch() {
  const queryClient = useQueryClient();
  const { data: fault } = useDevQuery('faults', getFault);
  const { mutate: simulateFault } = useMutation({
    mutationFn: setFault,
    // Refetching shows the effect on the current screen at once.
    onSuccess: () => void queryClient.invalidateQueries(),
  });

  return (
    <Section title="Simulated fault">
      <ChipRow wrap>
        {FAULTS.map(({ mode, label }) => (
          <Chip
            key={mode}
            label={label}
            role="radio"
            selected={mode === fault?.mode}
            onPress={() => simulateFault(mode)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
