import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { CentreHeading } from './CentreHeading';

interface CentreReport {
  centre: { id: string | number; name: string };
}

interface CentreSectionsProps<Report> {
  reports: readonly Report[];
  children: (report: Report) => ReactNode;
}

/** Draws each centre's report, under the centre's name when there are several. */
export function CentreSections<Report extends CentreReport>({
  reports,
  children,
}: CentreSectionsProps<Report>) {
  const hasSeveralCentres = reports.length > 1;

  return reports.map((report) => (
    <View
      key={report.centre.id}
      testID="centre-section"
      style={[styles.section, !hasSeveralCentres && styles.fill]}
    >
      {hasSeveralCentres && <CentreHeading name={report.centre.name} />}
      {children(report)}
    </View>
  ));
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  fill: { flexGrow: 1 },
});
