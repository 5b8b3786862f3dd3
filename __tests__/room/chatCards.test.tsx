import { screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '@/__tests__/support';
import { AttendanceCard } from '@/components/card/room/AttendanceCard';
import { ChildStatusCard } from '@/components/card/room/ChildStatusCard';
import { DueCareCard } from '@/components/card/room/DueCareCard';
import { HealthAlertList } from '@/components/card/room/HealthAlertList';
import { HealthAlertsCard } from '@/components/card/room/HealthAlertsCard';
import { lightTheme } from '@/constants/theme';

import { buildChildReport, buildRoomReport } from './fixtures';

test('the attendance card names who is here and who is expected', async () => {
  await renderWithProviders(<AttendanceCard report={buildRoomReport()} />);

  expect(await screen.findByText('Leo Papadopoulos')).toBeOnTheScreen();
  expect(screen.getByText('Expected · 1')).toBeOnTheScreen();
});

test('the due care card says since when a child has been asleep', async () => {
  await renderWithProviders(<DueCareCard report={buildRoomReport()} />);

  expect(await screen.findByText('Leo Papadopoulos (since 09:26)')).toBeOnTheScreen();
});

test('the health card lists each alert', async () => {
  await renderWithProviders(<HealthAlertsCard report={buildRoomReport()} />);

  expect(await screen.findByText("Cow's milk allergy.")).toBeOnTheScreen();
});

test('the health card does not claim "no alerts" for a centre without health data', async () => {
  await renderWithProviders(
    <HealthAlertsCard report={buildRoomReport({ hasHealthData: false, rooms: [] })} />,
  );

  expect(await screen.findByText("Health information isn't loaded.")).toBeOnTheScreen();
  expect(screen.queryByText(/No health alerts/)).toBeNull();
});

test("the child status card opens that day's timeline", async () => {
  const { getPathnameWithParams } = await renderWithProviders(
    <ChildStatusCard report={buildChildReport()} />,
  );

  await pressButton('Open timeline');

  expect(getPathnameWithParams()).toBe('/child/noah?date=2027-02-09');
});

test.each([
  ['allergy', 'danger'],
  ['medical', 'danger'],
  ['dietary', 'warning'],
])('an alert of the kind %s has the %s colour', async (kind, colorName) => {
  await renderWithProviders(
    <HealthAlertList alerts={[{ kind, title: 'Alert', instructions: '' }]} />,
  );

  expect(screen.getByText('Alert')).toHaveStyle({ color: lightTheme.colors[colorName] });
});
