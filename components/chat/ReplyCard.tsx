import { RecordsActionCard } from '@/components/card/action/RecordsActionCard';
import { AttendanceCard } from '@/components/card/room/AttendanceCard';
import { ChildStatusCard } from '@/components/card/room/ChildStatusCard';
import { DueCareCard } from '@/components/card/room/DueCareCard';
import { HealthAlertsCard } from '@/components/card/room/HealthAlertsCard';
import type { ChatCard } from '@/utils/chat/types';

import { CapabilitiesCard } from './CapabilitiesCard';

interface ReplyCardProps {
  card: ChatCard;
}

export function ReplyCard({ card }: ReplyCardProps) {
  switch (card.type) {
    case 'action':
      return <RecordsActionCard action={card.action} />;
    case 'attendance':
      return <AttendanceCard report={card.report} />;
    case 'dueCare':
      return <DueCareCard report={card.report} />;
    case 'healthAlerts':
      return <HealthAlertsCard report={card.report} />;
    case 'childStatus':
      return <ChildStatusCard report={card.report} />;
    case 'capabilities':
      return <CapabilitiesCard examples={card.examples} />;
  }
}
