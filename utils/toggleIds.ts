/** Removes `ids` from `selectedIds` when all of them are selected, and otherwise adds them. */
export function toggleIds(selectedIds: readonly string[], ids: readonly string[]): string[] {
  const otherIds = selectedIds.filter((id) => !ids.includes(id));
  return ids.every((id) => selectedIds.includes(id)) ? otherIds : [...otherIds, ...ids];
}
