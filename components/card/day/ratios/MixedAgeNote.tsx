import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import type { Ratio } from '@/utils/day/types';

interface MixedAgeNoteProps {
  ratio: Ratio;
  color?: ColorName;
}

/** Explains a requirement that is higher than the sum of each age's fraction. */
export function MixedAgeNote({ ratio, color = 'textMuted' }: MixedAgeNoteProps) {
  const { t } = useTranslation();
  const { requiredCount, fractionSumCount } = ratio;
  if (fractionSumCount === null) return null;

  return (
    <Text variant="caption" color={color}>
      {t('ratios.mixedAges', { requiredCount, fractionSumCount })}
    </Text>
  );
}
