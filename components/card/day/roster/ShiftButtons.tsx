import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { toolAppearances } from '@/utils/actions/appearance';
import type { StaffArguments, StaffPresence } from '@/utils/day/types';

interface ShiftButtonsProps {
  presence: StaffPresence | null;
  onPropose: (staffArguments: StaffArguments) => void;
}

type ShiftTool = Exclude<StaffArguments['tool'], 'set_responsible_person'>;

export function ShiftButtons({ presence, onPropose }: ShiftButtonsProps) {
  const { t } = useTranslation();

  function getButtonProps(tool: ShiftTool) {
    return {
      label: t(`myDay.tools.${tool}`),
      icon: toolAppearances[tool].icon,
      onPress: () => onPropose({ tool }),
    };
  }

  if (!presence) return <Button {...getButtonProps('sign_in_staff')} />;
  return (
    <>
      <View style={styles.row}>
        <Button
          style={styles.button}
          {...getButtonProps(presence.activity === 'onBreak' ? 'end_break' : 'start_break')}
        />
        <Button variant="tonal" style={styles.button} {...getButtonProps('move_staff')} />
      </View>
      <Button variant="outline" {...getButtonProps('sign_out_staff')} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  button: { flexGrow: 1 },
});
