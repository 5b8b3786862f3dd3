import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useAppDispatch } from '@/redux/hooks';
import { tourReplayRequested } from '@/redux/preferencesSlice';

export function ReplayTourRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <ListRow
      title={t('settings.replayTour')}
      subtitle={t('settings.replayTourDescription')}
      leading={<IconTile icon="play-circle-outline" tone="warning" />}
      onPress={() => dispatch(tourReplayRequested())}
    />
  );
}
