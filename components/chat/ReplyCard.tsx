import { RecordsActionCard } from '@/components/card/action/RecordsActionCard';
import { BalanceCard } from '@/components/card/family/BalanceCard';
import { ContactsCard } from '@/components/card/family/ContactsCard';
import { HelpAnswerCard } from '@/components/card/help/HelpAnswerCard';
import { AttendanceCard } from '@/components/card/room/AttendanceCard';
import { ChildStatusCard } from '@/components/card/room/ChildStatusCard';
import { DueCareCard } from '@/components/card/room/DueCareCard';
import { HealthAlertsCard } from '@/components/card/room/HealthAlertsCard';
import { SendActionCard } from '@/components/card/send/SendActionCard';
import type { ChatCard } from '@/utils/chat/types';

import { CapabilitiesCard } from './CapabilitiesCard';

interface ReplyCardProps {
  card: ChatCard;
}

export function ReplyCard({ card }: ReplyCardProps) {
  switch (card.type) {
    case 'action':
      return card.action.content.kind === 'records' ? (
        <RecordsActionCard action={card.action} />
      ) : (
        <SendActionCard action={card.action} />
      );
    case 'attendance':
      return <AttendanceCard report={card.report} />;
    case 'dueCare':
      return <DueCareCard report={card.report} />;
    case 'healthAlerts':
      return <HealthAlertsCard report={card.report} />;
    case 'childStatus':
      return <ChildStatusCard report={card.report} />;
    case 'contacts':
      return <ContactsCard report={card.report} />;
    case 'balance':
      return <BalanceCard centreId={card.centre.id} childId={card.childId} />;
    case 'help':
      return <HelpAnswerCard answer={card.answer} />;
    case 'capabilities':
      return <CapabilitiesCard examples={card.examples} />;
  }
}
