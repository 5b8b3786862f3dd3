import { useTranslation } from 'react-i18next';

import { useSummary } from '@/hooks/useDayReports';
import { joinDetails } from '@/utils/format';

import { FeatureTile } from './FeatureTile';

export function SummaryTile() {
  const { t } = useTranslation();
  const children = useSummary().data?.flatMap(({ rooms }) =>
    rooms.flatMap((room) => room.children),
  );
  const count = children?.filter(({ isSignOutMissing }) => isSignOutMissing).length ?? 0;
  const detail = children
    ? joinDetails([
        t('summary.attendedCount', { count: children.length }),
        count > 0 && t('chat.tiles.missingSignOuts', { count }),
      ])
    : t('navigation.items.summary.description');

  return (
    <FeatureTile
      testID="summary-tile"
      icon="clipboard-text-outline"
      title={t('summary.title')}
      detail={detail}
      href="/summary"
    />
  );
}
