import type { ReactElement } from 'react';

import { AttendanceDetails } from './AttendanceDetails';
import { CareDetails } from './CareDetails';
import { CorrectionDetails } from './CorrectionDetails';
import { RollDetails } from './RollDetails';
import { StaffDetails } from './StaffDetails';
import type { RecordItemProps } from './types';

export function RecordDetails(props: RecordItemProps): ReactElement {
  const args = props.item.arguments;

  switch (args.tool) {
    case 'sign_in_child':
    case 'sign_out_child':
    case 'move_child':
    case 'mark_child_absent':
    case 'record_child_return':
      return <AttendanceDetails args={args} {...props} />;
    case 'sign_in_staff':
    case 'sign_out_staff':
    case 'start_break':
    case 'end_break':
    case 'move_staff':
    case 'set_responsible_person':
      return <StaffDetails {...props} />;
    case 'void_record':
    case 'update_record':
      return <CorrectionDetails args={args} {...props} />;
    case 'record_emergency_roll':
      return <RollDetails args={args} {...props} />;
    default:
      return <CareDetails args={args} {...props} />;
  }
}
