import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/__tests__/support';
import { RecordsActionCard } from '@/components/card/action/RecordsActionCard';

import { NOW } from './fixtures';

export async function renderCard(action, options = {}) {
  jest.useFakeTimers({ now: new Date(NOW) });
  const result = await renderWithProviders(<RecordsActionCard action={action} />, options);
  await screen.findByTestId('action-card');
  return result;
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
