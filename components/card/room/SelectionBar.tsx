import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionSheet, type SheetOption } from '@/components/sheet/OptionSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { TileRow } from '@/components/ui/TileRow';
import { radii, spacing } from '@/constants/theme';
import type { ChildSelection } from '@/hooks/useChildSelection';
import { useTheme } from '@/hooks/useTheme';
import { toolAppearances } from '@/utils/actions/appearance';
import { appearancesByTool } from '@/utils/chat/toolAppearance';
import { formatNameList } from '@/utils/format';
import { listChildren } from '@/utils/room/rooms';
import { getSelectionTools, type SelectionTool } from '@/utils/room/roomTools';
import type { RoomStatus } from '@/utils/room/types';

import { ToolButton } from './ToolButton';

interface SelectionBarProps {
  centreId: string;
  status: RoomStatus;
  selection: ChildSelection;
  onChoose: (tool: SelectionTool) => void;
}

type MoreOption = SelectionTool | 'incident';

export function SelectionBar({ centreId, status, selection, onChoose }: SelectionBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  const { children, presence } = selection;
  const { primaryTools, otherTools } = getSelectionTools(children, presence, status.room);
  const isAllSelected = children.length === listChildren(status, presence).length;
  const describeTool = (tool: SelectionTool) => ({
    ...toolAppearances[tool],
    label: t(`room.tools.${tool}`),
  });

  const moreOptions: SheetOption<MoreOption>[] = otherTools.map((tool) => ({
    value: tool,
    ...describeTool(tool),
  }));
  if (children.length === 1) {
    moreOptions.push({
      value: 'incident',
      label: t('families.incident'),
      ...appearancesByTool.create_incident_draft,
    });
  }

  function chooseMoreOption(option: MoreOption) {
    if (option !== 'incident') onChoose(option);
    else router.push({ pathname: '/incident', params: { centreId, childId: children[0].id } });
  }

  return (
    <View
      testID="selection-bar"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          boxShadow: `0 -4px 12px ${colors.shadow}`,
        },
      ]}
    >
      <View style={styles.summary}>
        <Text variant="caption" weight="semibold" aria-live="polite" style={styles.count}>
          {t('room.selectedCount', { count: children.length })}
        </Text>
        {!isAllSelected && (
          <TextLink label={t('room.selectAll')} onPress={() => selection.selectAll(presence)} />
        )}
        <TextLink label={t('room.clearSelection')} onPress={selection.clearSelection} />
      </View>
      {presence === 'here' ? (
        <View style={styles.tools}>
          {primaryTools.map((tool) => (
            <ToolButton key={tool} {...describeTool(tool)} onPress={() => onChoose(tool)} />
          ))}
          <ToolButton
            icon="dots-horizontal"
            tone="neutral"
            label={t('room.more')}
            accessibilityLabel={t('room.moreRecords')}
            onPress={() => setIsMoreOpen(true)}
          />
        </View>
      ) : (
        <TileRow>
          {primaryTools.map((tool, index) => (
            <Button
              key={tool}
              icon={toolAppearances[tool].icon}
              label={t(`room.tools.${tool}`)}
              variant={index === 0 ? 'primary' : 'outline'}
              onPress={() => onChoose(tool)}
            />
          ))}
        </TileRow>
      )}
      <OptionSheet
        isOpen={isMoreOpen}
        title={t('room.moreRecords')}
        subtitle={formatNameList(children.map((child) => child.firstName))}
        options={moreOptions}
        onSelect={chooseMoreOption}
        onClose={() => setIsMoreOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  count: { flexGrow: 1 },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginHorizontal: -spacing.md,
  },
});
