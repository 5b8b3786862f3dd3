import { formatAge, joinDetails } from '@/utils/format';

import type { ChildProfile, Contact, ContactSheet } from './types';

interface RoomGroup {
  roomName: string;
  sheets: ContactSheet[];
}

function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s-]+/);
}

/** Whether each word of `search` starts a word of `names`. It runs on the device to work offline. */
export function matchesSearch(names: readonly string[], search: string): boolean {
  const words = splitWords(names.join(' '));
  return splitWords(search).every((prefix) => words.some((word) => word.startsWith(prefix)));
}

export function searchSheetsByRoom(sheets: readonly ContactSheet[], search: string): RoomGroup[] {
  const matches = sheets.filter(({ child, contacts }) =>
    matchesSearch(
      [child.name, child.firstName, child.roomName, ...contacts.map(({ name }) => name)],
      search,
    ),
  );
  const roomNames = [...new Set(matches.map(({ child }) => child.roomName))].sort();
  return roomNames.map((roomName) => ({
    roomName,
    sheets: matches.filter(({ child }) => child.roomName === roomName),
  }));
}

export function describeChild({ ageMonths, roomName }: ChildProfile): string {
  return joinDetails([formatAge(ageMonths), roomName]);
}

export function listRestrictedContacts({ contacts }: ContactSheet): Contact[] {
  return contacts.filter(({ collectionRestriction }) => collectionRestriction !== '');
}
