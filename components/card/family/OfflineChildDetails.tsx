import { useTranslation } from 'react-i18next';

import { HealthAlertList } from '@/components/card/room/HealthAlertList';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { useChildContacts } from '@/hooks/useChildContacts';

import { ChildHeading } from './ChildHeading';
import { ContactList } from './ContactList';
import { OfflineContactsState } from './OfflineContactsState';

interface OfflineChildDetailsProps {
  childId: string;
}

/** What the device holds about a child whose day was never loaded. */
export function OfflineChildDetails({ childId }: OfflineChildDetailsProps) {
  const { t } = useTranslation();
  const { data } = useChildContacts(childId);
  if (!data) return <OfflineContactsState />;

  const { child, healthAlerts, contacts } = data.sheet;

  return (
    <>
      <Card>
        <ChildHeading child={child} />
        <HealthAlertList alerts={healthAlerts} hasHealthData={data.hasHealthData} />
      </Card>
      <ContactList contacts={contacts} />
      <Callout
        tone="neutral"
        icon="timeline-clock-outline"
        text={t('room.child.timelineOffline')}
      />
    </>
  );
}
