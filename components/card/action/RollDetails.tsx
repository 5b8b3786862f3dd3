import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/DetailRow';
import type { Schema } from '@/utils/api/types';

import { TimeRow } from './TimeRow';
import type { RecordItemProps } from './types';

interface RollDetailsProps extends RecordItemProps {
  args: Schema<'RollArguments'>;
}

export function RollDetails({ args, ...props }: RollDetailsProps) {
  const { t } = useTranslation();
  const { accountedIds, unaccountedIds, addedNames } = args;

  return (
    <>
      <DetailRow label={t('actions.fields.accounted')} value={String(accountedIds.length)} />
      <DetailRow
        label={t('actions.fields.unaccounted')}
        value={String(unaccountedIds.length)}
        invalid={unaccountedIds.length > 0}
      />
      {addedNames.length > 0 && (
        <DetailRow label={t('actions.fields.addedNames')} value={addedNames.join(', ')} />
      )}
      <TimeRow {...props} />
    </>
  );
}
