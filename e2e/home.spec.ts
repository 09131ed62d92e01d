import type { Page } from '@playwright/test';

import { API_URL, DROPOFF, expect, PICKUP, test } from './fixtures';
import { blockGeolocation, createCustomerWithHome, UNSERVED_POINT } from './fixtures/home';
import type { Point } from './fixtures/places';

async function expectMapCenter(page: Page, expected: Point) {
  const readCoordinate = async (name: string) =>
    Number(await page.getByTestId('map').filter({ visible: true }).getAttribute(name));
  await expect.poll(() => readCoordinate('data-center-lat')).toBeCloseTo(expected.lat, 4);
  await expect.poll(() => readCoordinate('data-center-lon')).toBeCloseTo(expected.lon, 4);
}

async function dragMap(page: Page) {
  // A camera animation that starts before the gesture's first frame cancels the gesture.
  await expect(page.getByTestId('map').filter({ visible: true })).toHaveAttribute(
    'data-idle',
    'true',
  );
  await page.mouse.move(120, 300);
  await page.mouse.down();
  await page.mouse.move(220, 380, { steps: 8 });
  await page.mouse.up();
}

/** Returns the mean green value, from 0 to 255, of a square of the map that no control covers. */
async function measureMapBrightness(page: Page): Promise<number> {
  const image = await page.screenshot({ clip: { x: 20, y: 280, width: 100, height: 100 } });
  return page.evaluate<number>(`(async () => {
    const image = new Image();
    image.src = 'data:image/png;base64,${image.toString('base64')}';
    await image.decode();
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, 1, 1);
    return context.getImageData(0, 0, 1, 1).data[1];
  })()`);
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

test('acceptance 02: centres the map on the user and shows the reverse-geocoded pickup', async ({
  api,
  openWindow,
}) => {
  const page = await openWindow(await api.createAccount('customer'));

  await expect(page.getByTestId('route-pickup')).toHaveText(PICKUP.address);
  await expectMapCenter(page, PICKUP);
  await expect(page.getByTestId('pickup-marker')).toBeInViewport();
  await expect(page.getByTestId('city-pill')).toContainText('Lyon');
});

test('recentres the map after a drag', async ({ api, openWindow }) => {
  const page = await openWindow(await api.createAccount('customer'));
  await expect(page.getByTestId('route-pickup')).toHaveText(PICKUP.address);
  await expectMapCenter(page, PICKUP);
  await dragMap(page);
  await expect(page.getByTestId('map')).not.toHaveAttribute('data-center-lat', /^45\.7578/);

  await getButton(page, 'Recentre the map').click();

  await expectMapCenter(page, PICKUP);
});

test('works without a map style', async ({ api, openWindow }) => {
  const config = await api.get<object>(null, '/config');
  const page = await openWindow(await api.createAccount('customer'), {
    preparePage: (newPage) =>
      newPage.route(`${API_URL}/config`, async (route) =>
        route.fulfill({
          response: await route.fetch(),
          json: { ...config, mapStyleUrl: null, mapStyleDarkUrl: null },
        }),
      ),
  });

  await expectMapCenter(page, PICKUP);
  await expect(page.getByTestId('map')).toHaveAttribute('data-idle', 'true');
});

test('orders a ride to a saved address in two taps', async ({ api, openWindow }) => {
  const page = await openWindow(await createCustomerWithHome(api));
  await expect(page.getByTestId('route-pickup')).toHaveText(PICKUP.address);

  await getButton(page, DROPOFF.address).click();
  await getButton(page, 'Confirm order and pay €11.10').click();

  await expect(page).toHaveURL(/track/);
});

test('orders a ride to a recent address in three taps from the search', async ({
  orders,
  openWindow,
}) => {
  const { customer } = await orders.createOrder({ state: 'cancelled' });
  const page = await openWindow(customer);
  await expect(page.getByTestId('route-pickup')).toHaveText(PICKUP.address);

  await getButton(page, 'Where to?').click();
  await getButton(page, DROPOFF.address).click();
  await getButton(page, 'Confirm order and pay €11.10').click();

  await expect(page).toHaveURL(/track/);
});

test('restores tracking when the app opens during an order', async ({ orders, openWindow }) => {
  const { customer, order } = await orders.createOrder({ state: 'driver_en_route' });

  const page = await openWindow(customer);

  await expect(page).toHaveURL(new RegExp(order.id));
});

test('shows the nearest driver and their arrival time', async ({ api, orders, openWindow }) => {
  await orders.startDuty(await api.createAccount('driver'));

  const page = await openWindow(await api.createAccount('customer'));

  await expect(page.getByTestId('city-pill')).toContainText(/Lyon · \d+\smin away/);
  await expect(page.getByTestId('nearby-vehicle').first()).toBeAttached();
});

test('takes a city and a typed address when location is denied', async ({ api, openWindow }) => {
  const page = await openWindow(await api.createAccount('customer'), { position: null });

  await getButton(page, 'Choose a city').click();
  await getButton(page, 'Lyon').click();
  await getButton(page, 'Type an address').click();
  await page.getByRole('textbox', { name: 'Pickup' }).fill('12 PLACE bellecour');
  await getButton(page, PICKUP.address).click();

  await expect(page.getByTestId('route-pickup')).toHaveText(PICKUP.address);
  await expectMapCenter(page, PICKUP);
});

test('has the pin confirmed when the position is approximate', async ({ api, openWindow }) => {
  const position = { ...PICKUP, accuracy: 2000 };
  const page = await openWindow(await api.createAccount('customer'), { position });

  await getButton(page, 'Confirm on the map').click();
  await getButton(page, 'Confirm pickup point').click();

  await expect(page.getByTestId('route-pickup')).toHaveText(PICKUP.address);
});

test('offers address entry when the position request hangs', async ({ api, openWindow }) => {
  const customer = await api.createAccount('customer');

  const page = await openWindow(customer, { preparePage: blockGeolocation });

  await expect(page.getByText('Position not found')).toBeVisible({ timeout: 30_000 });
  await expect(getButton(page, 'Type an address')).toBeVisible();
});

test('names the nearest city far from every service area', async ({ api, openWindow }) => {
  const page = await openWindow(await api.createAccount('customer'), { position: UNSERVED_POINT });

  await expect(page.getByText('Nearest service area: Limoges.')).toBeVisible();
});

test('moves the pickup by dragging the map', async ({ api, openWindow }) => {
  const page = await openWindow(await api.createAccount('customer'));
  await getButton(page, PICKUP.address).click();
  await getButton(page, 'Choose on the map').click();
  await expectMapCenter(page, PICKUP);

  await dragMap(page);
  await getButton(page, 'Confirm pickup point').click();

  await expect(page.getByTestId('home')).toBeVisible();
  await expect(page.getByTestId('route-pickup')).not.toHaveText(PICKUP.address);
});

test('lists a newly saved address on Home', async ({ api, openWindow }) => {
  const page = await openWindow(await api.createAccount('customer'));

  await getButton(page, 'Work').click();
  await page.getByRole('textbox', { name: 'Address' }).fill('gare part dieu');
  await getButton(page, 'Gare Part-Dieu').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /Work.*Gare Part-Dieu/)).toBeVisible();
});

test('keeps the sheet at the bottom of the screen when a hidden row takes the focus', async ({
  api,
  openWindow,
}) => {
  const customer = await createCustomerWithHome(api);
  await api.post(customer, '/me/addresses', { kind: 'other', label: 'School', ...DROPOFF });
  const viewport = { width: 320, height: 568 };
  const page = await openWindow(customer, { viewport });
  await expect(getButton(page, 'Show details')).toBeInViewport();
  const lastRow = getButton(page, 'Work');

  await lastRow.focus();

  await expect(getButton(page, 'Hide details')).toBeInViewport();
  const rowBox = await lastRow.boundingBox();
  expect(rowBox && viewport.height - rowBox.y - rowBox.height).toBeCloseTo(16, -1);
});

test('redraws the map in the dark theme while offline', async ({ api, openWindow }) => {
  const page = await openWindow(await api.createAccount('customer'));
  await expect(page.getByTestId('route-pickup')).toHaveText(PICKUP.address);
  await expect.poll(() => measureMapBrightness(page)).toBeGreaterThan(180);
  await expect(page.getByTestId('map')).toHaveAttribute('data-idle', 'true');
  await page.context().setOffline(true);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect.poll(() => measureMapBrightness(page)).toBeLessThan(100);
});
