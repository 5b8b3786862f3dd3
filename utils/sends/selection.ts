import type { Recipient } from './content';

/** Removes `ids` from `selectedIds` when all of them are selected, and otherwise adds them. */
export function toggleIds(selectedIds: readonly string[], ids: readonly string[]): string[] {
  const otherIds = selectedIds.filter((id) => !ids.includes(id));
  return ids.every((id) => selectedIds.includes(id)) ? otherIds : [...otherIds, ...ids];
}

/** Keeps the user's ticks for `previous` recipients, and takes the server's for the new ones. */
export function mergeRecipientSelection(
  previous: readonly Recipient[],
  selectedIds: readonly string[],
  next: readonly Recipient[],
): string[] {
  const previousIds = previous.map(({ contactId }) => contactId);
  return next
    .filter(({ contactId, isSelected }) =>
      previousIds.includes(contactId) ? selectedIds.includes(contactId) : isSelected,
    )
    .map(({ contactId }) => contactId);
}
