import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { mockApi, mockApiError, pressButton, renderWithProviders } from '@/__tests__/support';
import HelpScreen from '@/app/help';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const source = {
  slug: 'mark-absent',
  title: 'Recording an absence',
  category: 'In the room',
  url: 'https://gumleaf.example.com/guide/mark-absent',
};
const answer = {
  question: 'How do I mark a child absent?',
  summary: 'Mark a booked child absent.',
  steps: [
    {
      spans: [
        { text: 'Tap ', isBold: false },
        { text: 'Absent', isBold: true },
      ],
    },
  ],
  notes: [{ code: 'help_note', tone: 'info', title: 'Note.', text: 'They leave the forecast.' }],
  sources: [source],
};

async function renderHelp() {
  mockApi('get', '/help/articles', [source]);
  return renderWithProviders(<HelpScreen />);
}

async function askQuestion() {
  const result = await renderHelp();
  fireEvent.changeText(screen.getByLabelText('Ask a question'), answer.question);
  await pressButton('Search');
  return result;
}

test('an answer shows its steps and its highlighted notes', async () => {
  mockApi('get', '/help/search', answer);

  await askQuestion();

  expect(await screen.findByText('Tap Absent')).toBeOnTheScreen();
  expect(screen.getByText('Note. They leave the forecast.')).toBeOnTheScreen();
});

test("an answer's source opens in the in-app browser", async () => {
  mockApi('get', '/help/search', answer);
  await askQuestion();

  fireEvent.press(await screen.findByText('Open article'));

  expect(openBrowserAsync).toHaveBeenCalledWith(source.url);
});

test('a question with no match offers a ticket that starts from the question', async () => {
  mockApi('get', '/help/search', { ...answer, steps: [], notes: [], sources: [] });
  const { getPathname, getSearchParams } = await askQuestion();
  await screen.findByText(answer.summary);

  await pressButton('Log a ticket');

  expect([getPathname(), getSearchParams().text]).toEqual(['/ticket', answer.question]);
});

test('a failed search offers Retry and keeps the question', async () => {
  mockApiError('get', '/help/search', 500);

  await askQuestion();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Ask a question')).toHaveDisplayValue(answer.question);
});

test('articles are listed under their category', async () => {
  await renderHelp();

  expect(await screen.findByRole('link', { name: source.title })).toBeOnTheScreen();
  expect(screen.getByText(source.category)).toBeOnTheScreen();
});
