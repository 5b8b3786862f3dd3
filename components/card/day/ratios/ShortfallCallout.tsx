import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { formatSpareEducators } from '@/utils/day/ratios';
import type { RoomRatio } from '@/utils/day/types';

interface ShortfallCalloutProps {
  entry: RoomRatio;
}

export function ShortfallCallout({ entry }: ShortfallCalloutProps) {
  const { t } = useTranslation();
  const count = entry.ratio.missingCount;
  if (count === 0) return null;

  return (
    <Callout
      tone="danger"
      icon="swap-horizontal"
      title={t('ratios.needsMore', { count })}
      text={formatSpareEducators(entry)}
    />
  );
}
