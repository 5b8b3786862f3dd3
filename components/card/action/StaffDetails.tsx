import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/DetailRow';

import { CandidateList } from './CandidateList';
import { TimeRow } from './TimeRow';
import type { RecordItemProps } from './types';
import { ValuePicker } from './ValuePicker';

export function StaffDetails(props: RecordItemProps) {
  const { t } = useTranslation();
  const { arguments: args, destinationRoomName } = props.item;

  return (
    <>
      <CandidateList field="staffId" {...props} />
      {args.tool === 'end_break' && destinationRoomName ? (
        <DetailRow label={t('actions.fields.room')} value={destinationRoomName} />
      ) : null}
      <ValuePicker {...props} />
      <TimeRow {...props} />
    </>
  );
}
