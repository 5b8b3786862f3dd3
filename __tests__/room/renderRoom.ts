import { screen } from '@testing-library/react-native';

import { NOW } from '@/__tests__/actions/fixtures';
import { banksia, createFakeServices, mockApi, renderApp } from '@/__tests__/support';

import { buildRoomReport } from './fixtures';

export async function renderRoom(report = buildRoomReport(), permission = 'granted') {
  const currentRoom = report.rooms[0].room;
  const services = createFakeServices();
  services.notifications.permission = permission;
  jest.useFakeTimers({ now: new Date(NOW) });
  mockApi('get', '/roster', [{ centre: banksia, presence: null, currentRoom }]);
  mockApi('get', '/room-status', [report]);
  const { store } = await renderApp({ url: '/room', services });
  await screen.findByText('Noah Williams');
  return { store, notifications: services.notifications };
}
