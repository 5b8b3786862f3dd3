import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';

const TEAM_VIEWS = ['today', 'week'] as const;

export type TeamView = (typeof TEAM_VIEWS)[number];

interface TeamViewControlProps {
  value: TeamView;
  onChange: (view: TeamView) => void;
}

export function TeamViewControl(props: TeamViewControlProps) {
  const { t } = useTranslation();
  const options = TEAM_VIEWS.map((value) => ({ value, label: t(`team.views.${value}`) }));
  return <SegmentedControl accessibilityLabel={t('team.title')} options={options} {...props} />;
}
