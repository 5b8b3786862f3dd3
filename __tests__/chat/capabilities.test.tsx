import { screen } from '@testing-library/react-native';

import { pressButton, setOnline } from '@/__tests__/support';

import { getField, mockReplies, renderChat } from './fixtures';

async function openCapabilities() {
  await renderChat();
  await pressButton('What I can do');
  await screen.findByText('Noah had 120 mils');
}

test('an example is sent to Chat', async () => {
  const requests = mockReplies({ text: 'You have 5 shifts.' });
  await openCapabilities();

  await pressButton(/Show my roster/);

  expect(await screen.findByText('You have 5 shifts.')).toBeOnTheScreen();
  expect(requests[0].body.text).toBe('Show my roster');
});

test('a group chip hides the other groups', async () => {
  await openCapabilities();

  await pressButton('My day');

  expect(screen.getByText('Show my roster')).toBeOnTheScreen();
  expect(screen.queryByText('Noah had 120 mils')).toBeNull();
});

test('offline, an example waits in the field', async () => {
  await openCapabilities();
  await setOnline(false);

  await pressButton(/Show my roster/);

  expect(getField()).toHaveDisplayValue('Show my roster');
});
