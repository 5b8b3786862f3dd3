import { RecordsActionCard } from '@/components/card/action/RecordsActionCard';
import { BreakCoverageCard } from '@/components/card/day/BreakCoverageCard';
import { BriefingCard } from '@/components/card/day/BriefingCard';
import { RatioCard } from '@/components/card/day/RatioCard';
import { ResponsiblePersonCard } from '@/components/card/day/ResponsiblePersonCard';
import { RosterCard } from '@/components/card/day/RosterCard';
import { SummaryCard } from '@/components/card/day/SummaryCard';
import { TeamCard } from '@/components/card/day/TeamCard';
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
import { LinkCard } from './LinkCard';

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
    case 'ratios':
      return <RatioCard report={card.report} />;
    case 'responsiblePerson':
      return <ResponsiblePersonCard report={card.report} />;
    case 'breakCoverage':
      return <BreakCoverageCard report={card.report} />;
    case 'briefing':
      return <BriefingCard report={card.report} />;
    case 'summary':
      return <SummaryCard report={card.report} />;
    case 'roster':
      return <RosterCard report={card.report} />;
    case 'team':
      return <TeamCard report={card.report} />;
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
    case 'link':
      return <LinkCard screen={card.screen} />;
    case 'capabilities':
      return <CapabilitiesCard examples={card.examples} />;
  }
}
