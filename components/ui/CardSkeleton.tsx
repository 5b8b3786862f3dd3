import { radii } from '@/constants/theme';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

interface CardSkeletonProps {
  cardCount?: number;
  height?: number;
}

const TEXT_CARD_HEIGHT = 104;

/** Three lines of text, and a block that fills any remaining `height`. */
export function CardSkeleton({ cardCount = 1, height = TEXT_CARD_HEIGHT }: CardSkeletonProps) {
  return Array.from({ length: cardCount }, (_, index) => (
    <Card key={index} style={{ minHeight: height }}>
      <Skeleton width="40%" height={16} />
      <Skeleton width="85%" height={12} />
      <Skeleton width="60%" height={12} />
      {height > TEXT_CARD_HEIGHT && (
        <Skeleton height={height - TEXT_CARD_HEIGHT} radius={radii.tile} />
      )}
    </Card>
  ));
}
