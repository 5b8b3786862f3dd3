import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '@/components/card/day/Stepper';
import { Callout } from '@/components/ui/Callout';
import { Divider } from '@/components/ui/Divider';
import {
  findDefaultHour,
  formatHourCounts,
  formatHourRange,
  formatShortRooms,
} from '@/utils/day/forecast';
import type { BriefingReport } from '@/utils/day/types';

import { ForecastChart } from './ForecastChart';
import { ForecastLegend } from './ForecastLegend';

interface HourlyForecastProps {
  report: BriefingReport;
  /** Null shows the sum of all rooms. */
  roomId: string | null;
  initialHour?: number | null;
}

export function HourlyForecast({ report, roomId, initialHour }: HourlyForecastProps) {
  const { t } = useTranslation();
  const [selectedHour, setSelectedHour] = useState(initialHour);
  const roomForecast = report.rooms.find(({ room }) => room.id === roomId);
  const { hours } = roomForecast ?? report;
  const selected = hours.find(({ hour }) => hour === selectedHour) ?? findDefaultHour(hours);
  const shortRooms = formatShortRooms(roomForecast ? [roomForecast] : report.rooms, selected.hour);

  return (
    <>
      <ForecastChart
        hours={hours}
        selectedIndex={hours.indexOf(selected)}
        onSelectHour={setSelectedHour}
      />
      <ForecastLegend />
      <Divider />
      <Stepper
        title={formatHourRange(selected)}
        detail={formatHourCounts(selected)}
        previous={{
          accessibilityLabel: t('briefing.forecast.previousHour'),
          disabled: selected === hours.at(0),
          onPress: () => setSelectedHour(selected.hour - 1),
        }}
        next={{
          accessibilityLabel: t('briefing.forecast.nextHour'),
          disabled: selected === hours.at(-1),
          onPress: () => setSelectedHour(selected.hour + 1),
        }}
      />
      {shortRooms !== '' && <Callout tone="danger" icon="alert" text={shortRooms} />}
    </>
  );
}
