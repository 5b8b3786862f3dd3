import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { DetailRow } from '@/components/ui/DetailRow';
import { needsArrivalTime } from '@/utils/actions/recordGroups';
import { formatItemTime } from '@/utils/actions/recordText';
import type { Schema } from '@/utils/api/types';
import { formatClockTime } from '@/utils/format';

import { CandidateList } from './CandidateList';
import { EditableRow } from './EditableRow';
import { TimeRow } from './TimeRow';
import type { RecordItemProps } from './types';
import { ValuePicker } from './ValuePicker';

interface AttendanceDetailsProps extends RecordItemProps {
  args: Schema<'AttendanceArguments'>;
}

export function AttendanceDetails({ args, ...props }: AttendanceDetailsProps) {
  const { t } = useTranslation();
  const { item, editor } = props;
  const { tool, arrivalTime } = args;
  const isArrival = tool === 'sign_in_child' || tool === 'record_child_return';

  return (
    <>
      <CandidateList field="childId" {...props} />
      {isArrival && item.destinationRoomName ? (
        <DetailRow label={t('actions.fields.room')} value={item.destinationRoomName} />
      ) : null}
      {arrivalTime ? (
        <EditableRow
          field="arrivalTime"
          label={t('actions.fields.arrivalTime')}
          value={formatClockTime(arrivalTime)}
          {...props}
        />
      ) : null}
      {tool === 'mark_child_absent' && item.occurredAt ? (
        <DetailRow label={t('actions.fields.day')} value={formatItemTime(item, editor.timezone)} />
      ) : (
        <TimeRow {...props} />
      )}
      {(tool === 'sign_in_child' || tool === 'sign_out_child') && (
        <DetailRow label={t('actions.fields.signed')} value={t('actions.onBehalfOfParent')} />
      )}
      {item.subject && <ValuePicker {...props} />}
      {needsArrivalTime(item) && !arrivalTime && !editor.isFinal && (
        <Callout
          tone="warning"
          title={t('actions.arrival.title')}
          text={t('actions.arrival.text')}
          action={{
            label: t('actions.arrival.add'),
            onPress: () => editor.openEditor([[item]]),
          }}
        />
      )}
    </>
  );
}
