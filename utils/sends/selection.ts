import type { Recipient } from './content';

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
