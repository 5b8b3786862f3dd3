import { expect, type Locator, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

interface ChildFilter {
  child?: string;
  room?: string;
}

export async function findChildren(app: AppDriver, filter: ChildFilter) {
  const api = await app.createApiClient('priya.nair');
  const reports = await (await api.get('/room-status')).json();
  const children = reports
    .flatMap(({ rooms }) => rooms)
    .flatMap(({ room, children }) =>
      children.filter(({ name }) => name === filter.child || room.name === filter.room),
    );
  expect(children).not.toHaveLength(0);
  return children;
}

/** Reads the saved records of one type from the server, for each child who passes `filter`. */
export async function readRecords(app: AppDriver, type: string, filter: ChildFilter) {
  const api = await app.createApiClient('priya.nair');
  const children = await findChildren(app, filter);

  const statuses = await Promise.all(
    children.map(async ({ id }) => (await api.get(`/children/${id}/status`)).json()),
  );
  return statuses.flatMap(({ timeline }) => timeline.filter((entry) => entry.type === type));
}

export async function confirmSheet(page: Page) {
  const sheet = page.getByTestId('action-sheet');
  await getButton(sheet, /^Confirm/).click();
  await expect(sheet).toBeHidden();
}
