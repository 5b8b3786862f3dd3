import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewToken } from 'react-native';
import Onboarding from 'react-native-onboarding-swiper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ContentColumn } from '@/components/ui/ContentColumn';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { PageDots } from './PageDots';
import { TOUR_TOPICS, TourPage } from './TourPage';

interface TourPagerProps {
  onFinish: () => void;
}

export function TourPager({ onFinish }: TourPagerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<Onboarding>(null);
  const [pageIndex, setPageIndex] = useState(0);
  // The library makes each page as tall as the window, which is taller than the pager.
  const [pageHeight, setPageHeight] = useState<number>();
  const isLastPage = pageIndex === TOUR_TOPICS.length - 1;

  // The whole page goes in the image slot, so that it scrolls as one when the text is large.
  const pages = TOUR_TOPICS.map((topic) => ({
    image: <TourPage topic={topic} />,
    title: <></>,
    subtitle: <></>,
  }));

  function showNextPage() {
    pagerRef.current?.goToPage(pageIndex + 1, !isMotionReduced);
    setPageIndex(pageIndex + 1);
  }

  const handleSwipe = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const index = viewableItems.at(0)?.index;
    if (typeof index === 'number') setPageIndex(index);
  }, []);

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.surface, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ContentColumn style={styles.header}>
        <Button label={t('tour.skip')} variant="muted" size="compact" onPress={onFinish} />
      </ContentColumn>
      <Onboarding
        ref={pagerRef}
        pages={pages}
        showPagination={false}
        controlStatusBar={false}
        containerStyles={[styles.page, { maxHeight: pageHeight }]}
        imageContainerStyles={styles.pageContent}
        flatlistProps={{
          onLayout: ({ nativeEvent }) => setPageHeight(nativeEvent.layout.height),
          onViewableItemsChanged: handleSwipe,
          initialNumToRender: pages.length,
        }}
      />
      <ContentColumn style={styles.footer}>
        <PageDots pageCount={pages.length} pageIndex={pageIndex} />
        <Button
          label={t(isLastPage ? 'tour.finish' : 'tour.next')}
          onPress={isLastPage ? onFinish : showNextPage}
        />
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { alignItems: 'flex-end', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  page: { paddingTop: 0 },
  pageContent: { flex: 1, paddingBottom: 0, alignItems: 'stretch' },
  footer: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
