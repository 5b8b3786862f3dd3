import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { CardLink } from '@/components/ui/CardLink';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import { useAsAtLabel } from '@/hooks/useAsAtLabel';
import { useCentreNavigation } from '@/hooks/useCentreNavigation';
import type { Centre } from '@/utils/api/types';
import { joinDetails } from '@/utils/format';

interface ReportCardProps {
  report: { centre: Centre; generatedAt: string };
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  link: { label: string; href: Href };
  testID: string;
  children?: ReactNode;
}

/** The frame of a report in Chat. The report is a snapshot, so it shows its time. */
export function ReportCard({ report, detail, link, testID, children, ...header }: ReportCardProps) {
  const asAt = useAsAtLabel(report.generatedAt, report.centre.timezone);
  const openScreen = useCentreNavigation(report.centre);
  const subtitle = joinDetails([detail, asAt]);

  return (
    <Card testID={testID}>
      <CardHeader subtitle={subtitle} {...header} />
      {children}
      <CardLink label={link.label} onPress={() => openScreen(link.href)} />
    </Card>
  );
}
