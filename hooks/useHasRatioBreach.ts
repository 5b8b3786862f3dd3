import { useRatios } from './useDayReports';

export function useHasRatioBreach(): boolean {
  return useRatios().data?.some((report) => report.hasBreach) ?? false;
}
