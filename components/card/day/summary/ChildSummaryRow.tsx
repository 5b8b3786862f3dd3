import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingSignOutButton } from '@/components/card/day/MissingSignOutButton';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ChildDaySummary, SummaryReport } from '@/utils/day/types';
import { formatTime } from '@/utils/format';

import { CareCounts } from './CareCounts';

interface ChildSummaryRowProps {
  report: SummaryReport;
  child: ChildDaySummary;
  onSignOut: () => void;
}

export function ChildSummaryRow({ report, child, onSignOut }: ChildSummaryRowProps) {
  const { t } = useTranslation();
  const { timezone } = report.centre;
  const departure = child.signedOutAt
    ? formatTime(child.signedOutAt, timezone)
    : t('summary.stillHere');

  return (
    <ListRow
      testID={`summary-${child.name}`}
      leading={<Avatar name={child.name} />}
      title={child.name}
      subtitle={
        <Text variant="caption" color="textMuted">
          {`${formatTime(child.signedInAt, timezone)} – `}
          {child.isSignOutMissing ? (
            <Text variant="caption" weight="semibold" color="danger">
              {t('summary.noSignOut')}
            </Text>
          ) : (
            departure
          )}
        </Text>
      }
      action={
        child.isSignOutMissing && <MissingSignOutButton name={child.name} onPress={onSignOut} />
      }
      footer={<CareCounts care={child.care} />}
      onPress={() =>
        router.push({ pathname: '/child/[id]', params: { id: child.id, date: report.date } })
      }
    />
  );
}
