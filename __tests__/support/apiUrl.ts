export function apiUrl(route: string) {
  return `http://api.gumleaf.test${route}`;
}
