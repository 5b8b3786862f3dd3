import i18n from '@/i18n';

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? '';
}

export function getInitials(name: string): string {
  const words = splitWords(name);
  const outerWords = words.filter((_word, index) => index === 0 || index === words.length - 1);
  return outerWords
    .map(([firstLetter = '']) => firstLetter)
    .join('')
    .toUpperCase();
}

/** Joins `names` in at most `maxCount` parts, the last of which counts the remainder. */
export function formatNameList(names: readonly string[], maxCount = 3): string {
  const shownCount = maxCount - 1;
  const parts =
    names.length > maxCount
      ? [
          ...names.slice(0, shownCount),
          i18n.t('common.nameList.others', { count: names.length - shownCount }),
        ]
      : names;
  if (parts.length < 2) return parts.join('');
  return i18n.t('common.nameList.pair', {
    first: parts.slice(0, -1).join(', '),
    last: parts.at(-1),
  });
}

export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
