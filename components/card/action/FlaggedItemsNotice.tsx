import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { getRuleErrors } from '@/utils/actions/recordGroups';
import { listSubjectNames } from '@/utils/actions/recordText';
import type { RecordItem } from '@/utils/actions/types';
import { formatNameList } from '@/utils/format';

interface FlaggedItemsNoticeProps {
  items: readonly RecordItem[];
}

function isFlagged(item: RecordItem): boolean {
  return getRuleErrors(item).length > 0 || item.notes.some(({ tone }) => tone !== 'info');
}

/** Names, beside Confirm, each person whose warning or error may be scrolled out of view. */
export function FlaggedItemsNotice({ items }: FlaggedItemsNoticeProps) {
  const { t } = useTranslation();
  const names = listSubjectNames(items.filter(isFlagged));
  if (names.length === 0) return null;

  return (
    <Callout
      tone="warning"
      text={t('actions.checkNotes', { count: names.length, names: formatNameList(names) })}
    />
  );
}
