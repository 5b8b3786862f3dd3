import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { CardHeader } from '@/components/ui/CardHeader';
import { Divider } from '@/components/ui/Divider';
import { toolAppearances } from '@/utils/actions/appearance';
import { describeGroup } from '@/utils/actions/groupDescription';
import type { GroupFormValues } from '@/utils/actions/recordForm';
import { needsArrivalTime } from '@/utils/actions/recordGroups';
import { describeSubjects, getToolTitle } from '@/utils/actions/recordText';
import { getValueTool, OTHER_OPTION } from '@/utils/actions/recordValues';
import type { RecordGroup, Room } from '@/utils/actions/types';

interface RecordFieldsProps {
  /** The path of the group's values in the form. */
  name: string;
  group: RecordGroup;
  rooms: readonly Room[];
  timezone: string;
}

const MEAL_TYPES = ['breakfast', 'morning_tea', 'lunch', 'afternoon_tea', 'late_snack'] as const;
const MAX_AMOUNT_LENGTH = 4;
const MAX_NAME_LENGTH = 100;

export function RecordFields({ name, group, rooms, timezone }: RecordFieldsProps) {
  const { t } = useTranslation();
  const [{ value: formValues }] = useField<GroupFormValues>(name);
  const [item] = group;
  const { tool } = item.arguments;
  const valueTool = getValueTool(item);
  const { sharedValue } = describeGroup(group, rooms, timezone);

  return (
    <>
      <Divider />
      <CardHeader
        {...toolAppearances[tool]}
        title={getToolTitle(tool)}
        subtitle={describeSubjects(group)}
      />
      {valueTool === 'record_meal' && (
        <ChoiceField
          name={`${name}.mealType`}
          label={t('actions.fields.mealType')}
          options={MEAL_TYPES.map((value) => ({ value, label: t(`actions.mealTypes.${value}`) }))}
        />
      )}
      {valueTool === 'record_bottle' ? (
        <NumberField
          name={`${name}.amountMl`}
          label={t('actions.fields.amount')}
          unit={t('actions.editor.amountUnit')}
          maxLength={MAX_AMOUNT_LENGTH}
        />
      ) : (
        sharedValue && (
          <ChoiceField
            name={`${name}.option`}
            label={sharedValue.label}
            options={sharedValue.options}
          />
        )
      )}
      {formValues.option === OTHER_OPTION && (
        <TextField
          name={`${name}.collectedByName`}
          label={t('actions.fields.collectorName')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
      )}
      {needsArrivalTime(item) && (
        <TimeField name={`${name}.arrivalTime`} label={t('actions.fields.arrivalTime')} />
      )}
      <TimeField name={`${name}.time`} label={t('actions.fields.time')} />
    </>
  );
}
