import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import type { RecordsEditor } from '@/hooks/useRecordsEditor';
import type { RecordGroup } from '@/utils/actions/types';

interface HeadcountProgressProps {
  group: RecordGroup;
  editor: RecordsEditor;
}

/** Always one line, so that the rows do not move under the user's finger as they tick. */
export function HeadcountProgress({ group, editor }: HeadcountProgressProps) {
  const { t } = useTranslation();
  const count = group.filter((item) => !editor.isItemSelected(item)).length;

  if (count === 0) return <Callout tone="primary" text={t('actions.headcount.complete')} />;
  if (count === group.length) return <Callout text={t('actions.headcount.instruction')} />;
  return <Callout tone="warning" text={t('actions.headcount.missing', { count })} />;
}
