import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/sheet/OptionSheet';
import { toolAppearances } from '@/utils/actions/appearance';
import { formatActivity } from '@/utils/day/staffText';
import type { StaffArguments, StaffPresence } from '@/utils/day/types';

interface StaffToolSheetProps {
  presence: StaffPresence;
  isInCharge: boolean;
  onPropose: (staffArguments: StaffArguments) => void;
  onClose: () => void;
}

type SignedInTool = Exclude<StaffArguments['tool'], 'sign_in_staff'>;

export function StaffToolSheet({ presence, isInCharge, onPropose, onClose }: StaffToolSheetProps) {
  const { t } = useTranslation();
  const tools: SignedInTool[] = [
    'move_staff',
    presence.activity === 'onBreak' ? 'end_break' : 'start_break',
    'set_responsible_person',
    'sign_out_staff',
  ];
  const options = tools
    .filter((tool) => !(isInCharge && tool === 'set_responsible_person'))
    .map((tool) => ({ value: tool, label: t(`myDay.tools.${tool}`), ...toolAppearances[tool] }));

  return (
    <OptionSheet
      isOpen
      title={presence.staffName}
      subtitle={formatActivity(presence)}
      options={options}
      onSelect={(tool) => onPropose({ tool, staffId: presence.staffId })}
      onClose={onClose}
    />
  );
}
