import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderWithProviders } from '@/__tests__/support';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/ui/Text';

test('the Android back button closes an open sheet', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderWithProviders(
    <Sheet isOpen onClose={onClose}>
      <Text>Content</Text>
    </Sheet>,
  );
  await screen.findByText('Content');

  const isHandled = addListener.mock.calls.some(([, listener]) => listener());

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
