import { useApiQuery } from './useApiQuery';

interface BalanceScope {
  centreId?: string;
  childId?: string;
}

/** Balances stay in memory while they are on screen, and are never written to the device. */
export function useBalances(scope: BalanceScope) {
  return useApiQuery('/balances', { query: scope, persist: false, gcTime: 0 });
}
