import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextLink } from '@/components/ui/TextLink';
import { sizes } from '@/constants/theme';
import type { Presence } from '@/utils/room/types';

interface PresenceHeadingProps {
  presence: Presence;
  canSelectAll: boolean;
  onSelectAll: (presence: Presence) => void;
}

export function PresenceHeading({ presence, canSelectAll, onSelectAll }: PresenceHeadingProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.heading}>
      <SectionHeading
        title={t(`room.presence.${presence}`)}
        detail={
          canSelectAll && (
            <TextLink label={t('room.selectAll')} onPress={() => onSelectAll(presence)} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
