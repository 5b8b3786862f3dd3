import { useTranslation } from 'react-i18next';

import { useBriefing } from '@/hooks/useDayReports';
import { joinDetails } from '@/utils/format';

import { FeatureTile } from './FeatureTile';

export function BriefingTile() {
  const { t } = useTranslation();
  const reports = useBriefing().data;
  const bookedCount = reports?.reduce((total, report) => total + report.bookedCount, 0);
  const flagCount = reports?.reduce((total, report) => total + report.flags.length, 0);
  const detail = reports
    ? joinDetails([
        t('chat.tiles.booked', { count: bookedCount }),
        t('chat.tiles.flags', { count: flagCount }),
      ])
    : t('navigation.items.briefing.description');

  return (
    <FeatureTile
      testID="briefing-tile"
      icon="weather-sunset-up"
      title={t('briefing.title')}
      detail={detail}
      href="/briefing"
    />
  );
}
