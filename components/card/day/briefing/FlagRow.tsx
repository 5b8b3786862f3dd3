import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { BriefingFlag } from '@/utils/day/types';
import { formatShortDate } from '@/utils/format';

interface FlagRowProps {
  flag: BriefingFlag;
  onPress?: () => void;
}

const flagIcons: Record<BriefingFlag['kind'], IconName> = {
  noResponsiblePerson: 'shield-alert-outline',
  missingRule: 'help-circle',
  forecastBreach: 'alert',
  vacantShift: 'account-question-outline',
  expiredCertificate: 'certificate-outline',
  expiringCertificate: 'certificate-outline',
  childSignOut: 'logout',
  staffSignOut: 'clock-alert-outline',
  rejectedDelivery: 'sync-alert',
  delayedDelivery: 'sync',
};

export function FlagRow({ flag, onPress }: FlagRowProps) {
  const { t } = useTranslation();
  const { kind, tone, title, text, date } = flag;
  const isCertificate = kind === 'expiredCertificate' || kind === 'expiringCertificate';

  return (
    <ListRow
      testID={`flag-${kind}`}
      leading={<IconTile icon={flagIcons[kind]} tone={tone} />}
      title={title}
      subtitle={
        isCertificate && date ? (
          <Text variant="caption" color="textMuted">
            {`${text} · `}
            <Text variant="caption" weight="semibold" color={tone}>
              {t(`briefing.${kind}`, { date: formatShortDate(date) })}
            </Text>
          </Text>
        ) : (
          text
        )
      }
      onPress={onPress}
    />
  );
}
