import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MultilineField } from '@/components/form/MultilineField';
import { TextField } from '@/components/form/TextField';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getLocalDate } from '@/utils/format';
import type { IncidentContent } from '@/utils/sends/content';
import { incidentSchema } from '@/utils/sends/validation';

import { DateTimeField } from './DateTimeField';
import { IncidentChildField } from './IncidentChildField';
import { SendForm, type SendFormContext } from './SendForm';

interface IncidentFormProps extends SendFormContext {
  content: IncidentContent;
}

const DETAIL_FIELDS = ['injury', 'firstAid', 'witnesses'] as const;

/** About how many characters fit a full-width field on a small phone. */
const LINE_LENGTH = 30;

export function IncidentForm({ content, ...context }: IncidentFormProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { centre, createdAt } = context.controller.action;
  const incident = content.arguments;
  const initialValues = {
    childIds: incident.childId ? [incident.childId] : [],
    date: incident.date ?? getLocalDate(createdAt, centre.timezone),
    time: incident.time ?? '',
    location: incident.location ?? '',
    description: incident.description,
    injury: incident.injury ?? '',
    firstAid: incident.firstAid ?? '',
    witnesses: incident.witnesses ?? '',
  };
  const isSideBySide = !isLargeText && initialValues.location.length <= LINE_LENGTH / 2;

  return (
    <SendForm
      {...context}
      initialValues={initialValues}
      validationSchema={incidentSchema}
      buildInput={({ childIds, time, ...values }) => ({
        ...values,
        kind: 'incident',
        childId: childIds[0],
        time: time || null,
      })}
    >
      <IncidentChildField controller={context.controller} content={content} />
      <View style={[styles.pair, isSideBySide && styles.row]}>
        <View style={isSideBySide && styles.column}>
          <DateTimeField label={t('sends.incident.when')} timezone={centre.timezone} />
        </View>
        <View style={isSideBySide && styles.column}>
          <TextField
            name="location"
            label={t('sends.incident.location')}
            placeholder={t('sends.incident.locationPlaceholder')}
          />
        </View>
      </View>
      <MultilineField
        name="description"
        label={t('sends.incident.description')}
        placeholder={t('sends.incident.descriptionPlaceholder')}
      />
      {DETAIL_FIELDS.map((name) => (
        <TextField
          key={name}
          name={name}
          label={t(`sends.incident.${name}`)}
          placeholder={t(`sends.incident.${name}Placeholder`)}
          multiline={initialValues[name].length > LINE_LENGTH}
        />
      ))}
    </SendForm>
  );
}

const styles = StyleSheet.create({
  pair: { columnGap: spacing.sm, rowGap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexBasis: 160 },
});
