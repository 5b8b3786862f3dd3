import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSelectedCentre } from '@/hooks/useSelectedCentre';
import { ratioAppearances } from '@/utils/day/ratios';
import type { RatioReport } from '@/utils/day/types';

import { MixedAgeNote } from './MixedAgeNote';
import { RatioHeading } from './RatioHeading';
import { RatioStats } from './RatioStats';

interface ServiceRatioCardProps {
  report: RatioReport;
}

export function ServiceRatioCard({ report }: ServiceRatioCardProps) {
  const { t } = useTranslation();
  const { isAllCentres } = useSelectedCentre();
  const { centre, service, responsiblePerson } = report;
  const isCompliant = service.status === 'ok' || service.status === 'atLimit';
  const color = isCompliant ? 'onPrimary' : undefined;

  return (
    <Card testID="service-ratio" filled={isCompliant} tone={ratioAppearances[service.status].tone}>
      <RatioHeading
        title={t('ratios.wholeService')}
        detail={isAllCentres ? t('ratios.rules', { state: centre.state }) : undefined}
        status={service.status}
        isOnPrimary={isCompliant}
      />
      <RatioStats large ratio={service} isOnPrimary={isCompliant} />
      {service.missingCount > 0 && (
        <Callout tone="danger" title={t('ratios.serviceShort', { count: service.missingCount })} />
      )}
      <MixedAgeNote ratio={service} color={color} />
      <Divider color={isCompliant ? 'onPrimaryTint' : undefined} />
      <View style={styles.person}>
        <Icon name="shield-account-outline" color={color} />
        <Text color={color} style={styles.personText}>
          {t('ratios.responsiblePerson.title')}{' '}
          <Text weight="bold" color={color} style={styles.personText}>
            {responsiblePerson?.name ?? t('ratios.responsiblePerson.nobody')}
          </Text>
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  personText: { flexShrink: 1, fontSize: 14 },
});
