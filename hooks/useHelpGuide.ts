import { useApiQuery } from './useApiQuery';

export function useHelpArticles() {
  return useApiQuery('/help/articles');
}

export function useHelpAnswer(question: string) {
  return useApiQuery('/help/search', { query: { question } });
}
