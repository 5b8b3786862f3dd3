import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Divider } from '@/components/ui/Divider';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { spacing, type Tone } from '@/constants/theme';
import { useCentreNavigation } from '@/hooks/useCentreNavigation';
import { useServerTime } from '@/hooks/useServerTime';
import type { Centre } from '@/utils/api/types';
import { formatRecentTime, joinDetails } from '@/utils/format';

interface ReportCardProps {
  report: { centre: Centre; generatedAt: string };
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  link: { label: string; href: Href };
  testID: string;
  children?: ReactNode;
}

/** The frame of a report in Chat. The report is a snapshot, so it shows its time. */
export function ReportCard({ report, detail, link, testID, children, ...header }: ReportCardProps) {
  const { t } = useTranslation();
  const openScreen = useCentreNavigation(report.centre);
  const time = formatRecentTime(report.generatedAt, report.centre.timezone, useServerTime());

  return (
    <Card testID={testID} style={styles.card}>
      <CardHeader subtitle={joinDetails([detail, t('ratios.card.asAt', { time })])} {...header} />
      {children}
      <View>
        <Divider />
        <ListRow title={link.label} titleColor="primary" onPress={() => openScreen(link.href)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
});
