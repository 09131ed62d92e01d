import { fireEvent, screen } from '@testing-library/react-native';
import { http, HttpResponse, type JsonBodyType } from 'msw';
import type { ComponentType } from 'react';

import { setOffline } from '@/testing/connectivity';
import { pressButton } from '@/testing/forms';
import { renderScreen } from '@/testing/renderScreen';
import { apiUrl, mockError, mockNetworkError, server } from '@/testing/server';
import { buildUser } from '@/testing/users';

import type { ConsolePage } from '../../shell/consolePage';

export const adminUser = buildUser({ role: 'admin' });

export function renderAdminScreen(
  component: ConsolePage['component'],
  options?: Parameters<typeof renderScreen>[1],
) {
  return renderScreen(component as ComponentType, { user: adminUser, ...options });
}

export function buildPage<Item>(...items: Item[]) {
  return { items, nextCursor: null };
}

/** Answers with `body` and returns the array that collects each request's query parameters. */
export function recordQueries(path: string, body: JsonBodyType) {
  const queries: Record<string, string>[] = [];
  server.use(
    http.get(apiUrl(path), ({ request }) => {
      queries.push(Object.fromEntries(new URL(request.url).searchParams));
      return HttpResponse.json(body);
    }),
  );
  return queries;
}

export async function pressWhenShown(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Presses the confirmation's button, which follows any button of the same `name` on the page. */
export function confirmDialog(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
}

export function selectOption(label: string, value: string) {
  fireEvent(screen.getByLabelText(label), 'change', { target: { value } });
}

/** Defines the loading, error and offline tests of a page that shows `expectedText` from `path`. */
export function describeQueryStates(
  component: ConsolePage['component'],
  path: string,
  expectedText: string,
) {
  test('shows a skeleton while loading', async () => {
    renderAdminScreen(component);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await screen.findAllByText(expectedText);
  });

  test('shows a server error and loads again on retry', async () => {
    const workingHandlers = server.listHandlers();
    mockError('get', path, 500, 'internal_error');
    renderAdminScreen(component);
    await screen.findByText('Something went wrong on our side. Try again.');

    server.use(...workingHandlers);
    pressButton('Try again');

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  });

  test('says that the device is offline', async () => {
    setOffline();
    mockNetworkError('get', path);
    renderAdminScreen(component);

    expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
  });
}
