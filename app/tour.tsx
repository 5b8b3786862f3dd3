import { TourPager } from '@/components';
import { useFinishTour } from '@/hooks/useFinishTour';

export default function TourScreen() {
  const finishTour = useFinishTour();
  return <TourPager onFinish={finishTour} />;
}
