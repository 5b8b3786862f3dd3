import { Card } from './Card';
import { Skeleton } from './Skeleton';

interface CardSkeletonProps {
  cardCount?: number;
  height?: number;
}

export function CardSkeleton({ cardCount = 1, height = 104 }: CardSkeletonProps) {
  return Array.from({ length: cardCount }, (_, index) => (
    <Card key={index} style={{ minHeight: height }}>
      <Skeleton width="40%" height={16} />
      <Skeleton width="85%" height={12} />
      <Skeleton width="60%" height={12} />
    </Card>
  ));
}
