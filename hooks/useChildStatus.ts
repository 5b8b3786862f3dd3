import { useApiQuery } from './useApiQuery';

/** `date` defaults to today at the child's centre. */
export function useChildStatus(id: string, date?: string) {
  return useApiQuery('/children/{id}/status', { path: { id }, query: { date } });
}
