import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { applyChanges, getSharedValue } from '@/utils/actions/recordGroups';
import { formatAge, getFirstName, joinDetails } from '@/utils/format';

import type { RecordItemProps } from './types';

interface CandidateListProps extends RecordItemProps {
  field: 'childId' | 'staffId';
}

export function CandidateList({ item, editor, field }: CandidateListProps) {
  const { t } = useTranslation();
  const { candidates, subject } = item;

  if (candidates.length === 0 || editor.isFinal) return null;

  const firstName = getSharedValue(candidates.map(({ name }) => getFirstName(name)));
  const question = firstName
    ? t('actions.whichName', { name: firstName })
    : t('actions.whichPerson');

  return (
    <View role="radiogroup" aria-label={question} style={styles.list}>
      <Text weight="semibold">{question}</Text>
      {candidates.map(({ id, name, ageMonths, roomName }) => (
        <Card key={id} tone={id === subject?.id ? 'primary' : 'neutral'} style={styles.candidate}>
          <ListRow
            role="radio"
            checked={id === subject?.id}
            disabled={editor.isLocked}
            leading={<Avatar name={name} size={36} />}
            title={name}
            subtitle={joinDetails([ageMonths !== null && formatAge(ageMonths), roomName])}
            onPress={() => editor.updateItems(applyChanges([item], { [field]: id }))}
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
