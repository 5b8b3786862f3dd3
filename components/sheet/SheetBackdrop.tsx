import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/hooks/useTheme';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  isDismissible: boolean;
}

export function SheetBackdrop({ isDismissible, style, ...props }: SheetBackdropProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      pressBehavior={isDismissible ? 'close' : 'none'}
      accessible={isDismissible}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}
