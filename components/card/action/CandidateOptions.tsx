import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { getSharedValue } from '@/utils/actions/recordGroups';
import type { Schema } from '@/utils/api/types';
import { formatAge, getFirstName, joinDetails } from '@/utils/format';

interface CandidateOptionsProps {
  candidates: readonly Schema<'Subject'>[];
  selectedId?: string | null;
  disabled: boolean;
  onSelect: (id: string) => void;
}

export function CandidateOptions({
  candidates,
  selectedId,
  disabled,
  onSelect,
}: CandidateOptionsProps) {
  const { t } = useTranslation();
  const firstName = getSharedValue(candidates.map(({ name }) => getFirstName(name)));
  const question = firstName
    ? t('actions.whichName', { name: firstName })
    : t('actions.whichPerson');

  return (
    <View role="radiogroup" aria-label={question} style={styles.list}>
      <Text weight="semibold">{question}</Text>
      {candidates.map(({ id, name, ageMonths, roomName }) => (
        <Card key={id} tone={id === selectedId ? 'primary' : 'neutral'} style={styles.candidate}>
          <ListRow
            role="radio"
            checked={id === selectedId}
            disabled={disabled}
            leading={<Avatar name={name} size={36} />}
            title={name}
            subtitle={joinDetails([ageMonths !== null && formatAge(ageMonths), roomName])}
            onPress={() => onSelect(id)}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  candidate: { paddingVertical: 0, paddingHorizontal: spacing.md, borderRadius: radii.tile },
});
