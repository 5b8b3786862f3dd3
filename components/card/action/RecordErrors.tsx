import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { getRuleErrors } from '@/utils/actions/recordGroups';

import type { RecordItemProps } from './types';

export function RecordErrors({ item, editor }: RecordItemProps) {
  const { t } = useTranslation();
  const args = item.arguments;
  const hintsByField: Record<string, string> = {
    amountMl: t('actions.tapAmount'),
    time: t('actions.tapTime'),
  };
  const returnAction =
    args.tool === 'sign_in_child'
      ? {
          label: t('actions.recordReturn'),
          onPress: () =>
            editor.updateItems([{ ...item, arguments: { ...args, tool: 'record_child_return' } }]),
        }
      : undefined;

  return getRuleErrors(item).map(({ field, code, message }) => (
    <Callout
      key={`${field}:${code}`}
      tone="danger"
      text={[message, hintsByField[field]].join(' ').trim()}
      action={code === 'already_attended' ? returnAction : undefined}
    />
  ));
}
