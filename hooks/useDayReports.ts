import { useIsFocused } from 'expo-router';

import { useApiQuery } from './useApiQuery';
import { useCentreQuery } from './useCentreQuery';

const REFRESH_INTERVAL_MS = 60_000;

/** A covered screen neither polls nor refetches on live updates. It catches up when shown. */
function useRefreshOptions(refetchInterval = REFRESH_INTERVAL_MS) {
  return { refetchInterval, subscribed: useIsFocused() };
}

export function useRatios() {
  return useCentreQuery('/ratios', useRefreshOptions());
}

export function useRoster(refetchInterval?: number) {
  return useCentreQuery('/roster', useRefreshOptions(refetchInterval));
}

export function useTeam(date?: string) {
  return useCentreQuery('/team', { query: { date }, ...useRefreshOptions() });
}

export function useBriefing(date?: string) {
  return useCentreQuery('/briefing', { query: { date }, ...useRefreshOptions() });
}

export function useSummary(date?: string) {
  return useCentreQuery('/summary', { query: { date }, ...useRefreshOptions() });
}

export type WeekRoute = '/roster' | '/team';

/** One centre's week that holds `date`: the user's own from /roster, everyone's from /team. */
export function useRosterWeek(
  route: WeekRoute,
  query: { centreId: string; date: string },
  enabled: boolean,
) {
  return useApiQuery(route, {
    query,
    enabled,
    select: ([report]) => report.week,
    ...useRefreshOptions(),
  });
}
