import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { describeEntry } from '@/utils/actions/recordText';
import type { Schema } from '@/utils/api/types';
import { formatTime, joinDetails } from '@/utils/format';

import { CareDetails } from './CareDetails';
import type { RecordItemProps } from './types';

interface CorrectionDetailsProps extends RecordItemProps {
  args: Schema<'CorrectionArguments'>;
}

export function CorrectionDetails({ args, item, editor }: CorrectionDetailsProps) {
  const { t } = useTranslation();
  const { original } = item;
  const isUpdate = args.tool === 'update_record';
  const isUnchanged = item.fieldErrors.some(({ code }) => code === 'unchanged');

  if (!original) return null;

  return (
    <>
      <DetailRow
        label={t(isUpdate ? 'actions.fields.original' : 'actions.fields.record')}
        value={joinDetails([
          describeEntry(original),
          formatTime(original.occurredAt, editor.timezone),
        ])}
      />
      {original.recordedByName ? (
        <DetailRow label={t('actions.fields.recordedBy')} value={original.recordedByName} />
      ) : null}
      {isUpdate && (
        <>
          <Divider />
          <CareDetails args={args} item={item} editor={editor} />
          {isUnchanged && <Callout text={t('actions.chooseCorrection')} />}
        </>
      )}
    </>
  );
}
