import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionSheet } from '@/components/sheet/OptionSheet';
import { Badge } from '@/components/ui/Badge';
import { DropdownBadge } from '@/components/ui/DropdownBadge';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import type { BriefingReport } from '@/utils/day/types';

import { HourlyForecast } from './HourlyForecast';

interface ForecastPanelProps {
  report: BriefingReport;
}

export function ForecastPanel({ report }: ForecastPanelProps) {
  const { t } = useTranslation();
  const [roomId, setRoomId] = useState<string | null>(null);
  const [isChoosingRoom, setIsChoosingRoom] = useState(false);
  const allRoomsOption = { value: null, label: t('briefing.forecast.allRooms') };
  const roomOptions = report.rooms.map(({ room }) => ({ value: room.id, label: room.name }));
  const { label } = roomOptions.find(({ value }) => value === roomId) ?? allRoomsOption;

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="subheading">
          {t('briefing.forecast.title')}
        </Text>
        {roomOptions.length > 1 ? (
          <DropdownBadge label={label} onPress={() => setIsChoosingRoom(true)} />
        ) : (
          <Badge label={roomOptions[0].label} />
        )}
      </View>
      <HourlyForecast report={report} roomId={roomId} />
      <OptionSheet
        isOpen={isChoosingRoom}
        title={t('briefing.forecast.title')}
        options={[allRoomsOption, ...roomOptions]}
        selectedValue={roomId}
        onSelect={setRoomId}
        onClose={() => setIsChoosingRoom(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
});
