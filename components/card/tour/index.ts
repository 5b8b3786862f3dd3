export { TourPager } from './TourPager';
