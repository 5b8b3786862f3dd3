import { screen, userEvent } from '@testing-library/react-native';

import { buildTwoCentreManager, renderWithProviders, riverside } from '@/__tests__/support';
import { BreakCoverageCard, RatioCard, SummaryCard, TeamCard } from '@/components';
import { selectCentreScope } from '@/redux/centreSelectors';

import {
  buildBreachReport,
  buildChildSummary,
  buildRatioReport,
  buildRoomSummary,
  buildShift,
  buildSummaryReport,
  buildTeamReport,
  buildWeek,
  setServerTimeToReportTime,
  toInstant,
} from './fixtures';

test('a card shows the time of its snapshot in the timezone of its centre', async () => {
  await renderWithProviders(<RatioCard report={buildRatioReport({ centre: riverside })} />);
  setServerTimeToReportTime();

  expect(await screen.findByText('QLD rules · As at 09:42')).toBeVisible();
});

test('the ratio table has the counts and status of each room', async () => {
  await renderWithProviders(<RatioCard report={buildBreachReport()} />);

  expect(screen.getByTestId('ratio-row-Possums')).toHaveTextContent(
    /Breach9 children · 2 educators · 3 required/,
  );
});

test("the link on another centre's card selects that centre", async () => {
  const card = <RatioCard report={buildRatioReport({ centre: riverside })} />;
  const { store } = await renderWithProviders(card, { user: buildTwoCentreManager() });

  await userEvent.press(screen.getByText('Open Ratios'));

  expect(selectCentreScope(store.getState()).centreId).toBe(riverside.id);
  expect(screen).toHavePathname('/ratios');
});

test('the break card says where each possible cover is now', async () => {
  const { centre, generatedAt } = buildRatioReport();
  const answer = { code: 'break_uncovered', tone: 'warning', title: '', text: 'Tom could cover.' };
  const option = {
    id: 'tom',
    name: 'Tom Okafor',
    activity: 'nonContact',
    roomName: null,
    since: toInstant('09:30'),
  };
  const report = { centre, generatedAt, isCovered: false, answer, coverOptions: [option] };

  await renderWithProviders(<BreakCoverageCard report={report} />);

  expect(screen.getByText('Non-contact time · since 09:30')).toBeVisible();
});

test('a team card for another day opens on the shifts of that day', async () => {
  const week = buildWeek({ shifts: [buildShift()] }, '2027-02-15');

  await renderWithProviders(<TeamCard report={buildTeamReport({ date: '2027-02-16', week })} />);

  expect(screen.getByText('Possums · 07:00–15:30')).toBeVisible();
});

test('a summary card of several rooms highlights a missing sign-out', async () => {
  const possums = buildRoomSummary('Possums', [buildChildSummary({ isSignOutMissing: true })]);
  const report = buildSummaryReport([possums, buildRoomSummary('Koalas', [])]);

  await renderWithProviders(<SummaryCard report={report} />);

  expect(screen.getByRole('alert')).toHaveTextContent("1 child hasn't been signed out");
});
