import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RestrictionBadge } from '@/components/card/family/RestrictionBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListCell } from '@/components/ui/ListCell';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { toolAppearances } from '@/utils/actions/appearance';
import { formatShortDuration, getElapsedMinutes } from '@/utils/format';
import { describeChildStatus } from '@/utils/room/childText';
import type { ChildStatus } from '@/utils/room/types';

import { HealthAlertBadge } from './HealthAlertBadge';

interface ChildRowProps {
  child: ChildStatus;
  timezone: string;
  now: number;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onToggle: (child: ChildStatus) => void;
}

export const ChildRow = memo(function ChildRow({
  child,
  timezone,
  now,
  isFirst,
  isLast,
  isSelected,

  onToggle,
}: ChildRowProps) {
  const { t } = useTranslation();
  const { id, name, asleepSince, dueTasks, healthAlerts } = child;
  const duration = asleepSince && formatShortDuration(getElapsedMinutes(asleepSince, now));

  return (
    <ListCell isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => onToggle(child)}
          style={styles.checkbox}
        >
          <Avatar name={name} selected={isSelected} />
          <View style={styles.text}>
            <View style={styles.titleRow}>
              <Text weight="semibold" style={styles.name}>
                {name}
              </Text>
              <HealthAlertBadge alerts={healthAlerts} />
              {child.hasCollectionRestriction && <RestrictionBadge />}
              {duration ? (
                <Badge
                  {...toolAppearances.start_sleep}
                  label={t('room.status.asleep', { duration })}
                />
              ) : null}
              {dueTasks.includes('nappy') && (
                <Badge tone="warning" label={t('room.due.badges.nappy')} />
              )}
            </View>
            <Text variant="caption" color="textMuted">
              {describeChildStatus(child, timezone)}
            </Text>
          </View>
        </Touchable>
        <Touchable
          aria-label={t('room.openChild', { name })}
          onPress={() => router.push({ pathname: '/child/[id]', params: { id } })}
          style={styles.link}
        >
          <Icon name="chevron-right" size={22} color="textMuted" />
        </Touchable>
      </View>
    </ListCell>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: 2,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    marginRight: -spacing.lg,
  },
});
