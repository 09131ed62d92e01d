import type { Page } from '@playwright/test';

import { API_URL, DROPOFF, expect, PICKUP, test } from '../fixtures';
import { blockGeolocation, createCustomerWithHome, UNSERVED_POINT } from '../fixtures/home';

const LONG_ADDRESS = {
  address: 'École maternelle Jean-Rostand, 128 boulevard des Tchécoslovaques, bâtiment C',
  lat: 45.7502,
  lon: 4.8571,
};

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).first().click();
}

function failRequests(page: Page, pathPattern: string) {
  return page.route(`${API_URL}${pathPattern}`, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      status: 503,
      json: { code: 'service_unavailable', message: 'Unavailable' },
    }),
  );
}

test('home', async ({ api, orders, openWindow, t, captureScreen }) => {
  const customer = await createCustomerWithHome(api);
  await api.post(customer, '/me/addresses', { kind: 'other', label: 'École', ...LONG_ADDRESS });
  const dropoff = { address: 'Gare Part-Dieu', lat: 45.7605, lon: 4.8596 };
  const { driver } = await orders.createOrder({ customer, state: 'cancelled', quote: { dropoff } });
  await orders.startDuty(driver, { lat: PICKUP.lat + 0.002, lon: PICKUP.lon + 0.004 });
  const page = await openWindow(customer);
  await expect(page.getByTestId('route-pickup')).toHaveText(PICKUP.address);
  await expect(page.getByTestId('nearby-vehicle').first()).toBeAttached();
  await captureScreen(page, 'home');

  await pressButton(page, t('home:sheet.expand'));
  await captureScreen(page, 'home-expanded');
  await pressButton(page, t('home:sheet.collapse'));

  await pressButton(page, t('actions.openMenu'));
  await captureScreen(page, 'menu');
  await page.keyboard.press('Escape');

  await page.context().setOffline(true);
  await expect(page.getByText(t('home:offline'))).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('home without a card', async ({ api, openWindow, captureScreen }) => {
  const page = await openWindow(await api.createAccount('customer', { hasCard: false }));
  await expect(page.getByTestId('route-pickup')).toHaveText(PICKUP.address);
  await captureScreen(page, 'home-no-card');
});

test('home while loading', async ({ api, openWindow, t, captureScreen }) => {
  const page = await openWindow(await api.createAccount('customer'), {
    preparePage: (newPage) => newPage.route(/\/(geo\/reverse|me\/addresses)/, () => {}),
  });
  await expect(page.getByText(t('home:location.locating'))).toBeVisible();
  await captureScreen(page, 'home-loading');
});

test('home during an order', async ({ orders, openWindow, t, captureScreen }) => {
  const { customer, order } = await orders.createOrder({ state: 'driver_en_route' });
  const page = await openWindow(customer);
  await expect(page).toHaveURL(new RegExp(order.id));
  await pressButton(page, t('actions.back'));
  await expect(page.getByTestId('next-order')).toBeVisible();
  await captureScreen(page, 'home-active-order');

  await orders.createOrder({ customer, type: 'delivery' });
  await expect(page.getByRole('button', { name: t('home:nextOrder.others') })).toBeVisible();
  await captureScreen(page, 'home-several-orders');
});

const LOCATION_STATES = {
  denied: { position: null },
  approximate: { position: { ...PICKUP, accuracy: 2000 } },
  timedOut: { preparePage: blockGeolocation },
  outsideServiceArea: { position: UNSERVED_POINT },
};

for (const [status, options] of Object.entries(LOCATION_STATES)) {
  test(`location ${status}`, async ({ api, openWindow, t, captureScreen }) => {
    const page = await openWindow(await api.createAccount('customer'), options);
    await page.getByText(t(`home:location.${status}.title`)).waitFor();
    await captureScreen(page, `location-${status}`);
  });
}

test('address search', async ({ api, openWindow, t, captureScreen }) => {
  const page = await openWindow(await createCustomerWithHome(api));
  await expect(page.getByTestId('route-pickup')).toHaveText(PICKUP.address);
  await pressButton(page, t('home:address.passenger.dropoff'));
  await captureScreen(page, 'search');

  const input = page.getByRole('textbox', { name: t('route.dropoff') });
  await input.fill('gare');
  await expect(page.getByTestId('address-results')).toBeVisible();
  await captureScreen(page, 'search-results');

  await failRequests(page, '/geo/search?q=opera*');
  await input.fill('opera');
  await expect(page.getByText(t('home:search.failed'))).toBeVisible();
  await captureScreen(page, 'search-failed');

  await input.fill('zzzzz');
  await expect(page.getByText(t('home:search.noMatch'))).toBeVisible();
  await captureScreen(page, 'search-no-match');

  await pressButton(page, t('home:search.pickOnMap'));
  await captureScreen(page, 'pick-on-map');
});

test('city picker', async ({ api, openWindow, t, captureScreen }) => {
  const page = await openWindow(await api.createAccount('customer'));
  await expect(page.getByTestId('route-pickup')).toHaveText(PICKUP.address);
  await page.getByTestId('city-pill').click();
  await captureScreen(page, 'cities');

  await page.getByRole('textbox', { name: t('home:city.search') }).fill('Guéret');
  await captureScreen(page, 'cities-no-match');
});

test('saved addresses', async ({ api, openWindow, t, captureScreen }) => {
  const customer = await api.createAccount('customer');
  const page = await openWindow(customer, { path: '/addresses' });
  await expect(page.getByText(t('home:saved.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'saved-empty');

  await api.post(customer, '/me/addresses', { kind: 'home', ...DROPOFF });
  await api.post(customer, '/me/addresses', { kind: 'other', label: 'École', ...LONG_ADDRESS });
  await page.reload();
  await expect(page.getByRole('button', { name: LONG_ADDRESS.address })).toBeVisible();
  await captureScreen(page, 'saved');

  await pressButton(page, LONG_ADDRESS.address);
  await captureScreen(page, 'saved-edit');
});

test('saved addresses error', async ({ api, openWindow, t, captureScreen }) => {
  const page = await openWindow(await api.createAccount('customer'), {
    path: '/addresses',
    preparePage: (newPage) => failRequests(newPage, '/me/addresses'),
  });
  await expect(page.getByText(t('errorTitle'))).toBeVisible();
  await captureScreen(page, 'saved-error');
});
