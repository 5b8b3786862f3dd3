import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import { formatAgeBands, ratioAppearances } from '@/utils/day/ratios';
import type { RoomRatio } from '@/utils/day/types';

import { EducatorIcons } from './EducatorIcons';
import { MixedAgeNote } from './MixedAgeNote';
import { RatioHeading } from './RatioHeading';
import { RatioStats } from './RatioStats';
import { ShortfallCallout } from './ShortfallCallout';

interface RoomRatioCardProps {
  entry: RoomRatio;
  children?: ReactNode;
}

export function RoomRatioCard({ entry, children }: RoomRatioCardProps) {
  const { t } = useTranslation();
  const { room, ratio } = entry;
  const needsAction = ratioAppearances[ratio.status].tone === 'danger';
  const testID = `room-ratio-${room.name}`;

  if (ratio.status === 'noChildren') {
    const count = ratio.educatorCount;
    return (
      <Card testID={testID}>
        <RatioHeading
          title={room.name}
          detail={count > 0 ? t('ratios.educatorCount', { count }) : undefined}
          status={ratio.status}
        />
      </Card>
    );
  }
  return (
    <Card testID={testID} tone={needsAction ? 'danger' : undefined} style={styles.card}>
      <RatioHeading title={room.name} detail={formatAgeBands(ratio)} status={ratio.status} />
      <View style={styles.counts}>
        <RatioStats ratio={ratio} />
        <EducatorIcons ratio={ratio} />
      </View>
      <ShortfallCallout entry={entry} />
      <MixedAgeNote ratio={ratio} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  counts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
