import { useTranslation } from 'react-i18next';

import type { Schema } from '@/utils/api/types';

import { CandidateList } from './CandidateList';
import { EditableRow } from './EditableRow';
import { TimeRow } from './TimeRow';
import type { RecordItemProps } from './types';
import { ValuePicker } from './ValuePicker';

interface CareDetailsProps extends RecordItemProps {
  args: Schema<'CareArguments'> | Schema<'CorrectionArguments'>;
}

export function CareDetails({ args, ...props }: CareDetailsProps) {
  const { t } = useTranslation();

  return (
    <>
      <CandidateList field="childId" {...props} />
      {args.mealType && (
        <EditableRow
          field="mealType"
          label={t('actions.fields.mealType')}
          value={t(`actions.mealTypes.${args.mealType}`)}
          {...props}
        />
      )}
      <ValuePicker {...props} />
      <TimeRow {...props} />
    </>
  );
}
