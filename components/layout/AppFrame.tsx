import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { toastConfig } from '@/components/ui/toastConfig';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';

interface AppFrameProps {
  children: ReactNode;
}

/** Themes the navigators, and hosts the sheets and toasts that are drawn over them. */
export function AppFrame({ children }: AppFrameProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = { ...baseTheme.colors, background: colors.background };
  useAnnouncement(useIsOnline() ? null : t('common.noConnection'));

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <StatusBar style="auto" />
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />
    </ThemeProvider>
  );
}
