import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { API_URL, DROPOFF, expect, getNearbyPoint, PICKUP, test } from './fixtures';
import { getButton } from './pages/account';
import { getTrackingPath } from './pages/ordering';

const ASSIGNMENT_TIMEOUT_MS = 10_000;

function readOfflineCache(page: Page): Promise<string> {
  return page.evaluate<string>("localStorage.getItem('cabriole.queries') ?? ''");
}

test('acceptance 07: shows the assigned driver’s name, phone and marker within 10 s', async ({
  orders,
  openWindow,
}) => {
  const scenario = await orders.createOrder();
  const { customer, driver, order } = scenario;
  const page = await openWindow(customer, { path: getTrackingPath(order) });
  await expect(page.getByTestId('tracking-requested')).toBeVisible();

  await orders.advanceOrder(scenario, 'assigned');

  await expect(page.getByTestId('vehicle-marker')).toBeInViewport({
    timeout: ASSIGNMENT_TIMEOUT_MS,
  });
  const cardText = await page.getByTestId('driver-card').innerText();
  expect(cardText).toContain(driver.firstName);
  expect(cardText.replaceAll(' ', '')).toContain(driver.phone.replace('+33', '0'));
});

test('acceptance 08: shows "Position delayed" after 70 s without a ping', async ({
  api,
  orders,
  openWindow,
}) => {
  const { customer, driver, order } = await orders.createOrder({ state: 'driver_en_route' });
  await orders.sendPing(driver, getNearbyPoint(PICKUP));
  const page = await openWindow(customer, { path: getTrackingPath(order) });
  await expect(page.getByRole('timer')).toBeVisible();

  await api.backdatePosition(driver.id, 70);

  await expect(page.getByText('Position delayed')).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
});

test('acceptance 09: ends an order unassigned for 10 minutes without a capture', async ({
  api,
  orders,
  openWindow,
}) => {
  const scenario = await orders.createOrder();
  const { customer, support, order } = scenario;
  const page = await openWindow(customer, { path: getTrackingPath(order) });
  await expect(page.getByTestId('tracking-requested')).toBeVisible();

  await api.backdateOrder(order.id, 'no_driver');

  await expect(page.getByRole('heading', { name: 'No driver available' })).toBeVisible();
  await expect(getButton(page, 'Order again')).toBeEnabled();
  await expect
    .poll(() => api.get(support, `/support/orders/${order.id}/payments`))
    .toMatchObject({ bill: { chargedCents: null }, payments: [{ status: 'voided' }] });
});

test('acceptance 10: captures a completed order and lists it with its receipt', async ({
  api,
  orders,
  openWindow,
}) => {
  const scenario = await orders.createOrder({ state: 'assigned' });
  const { customer, support, order } = scenario;
  const page = await openWindow(customer, { path: '/orders' });
  const row = page.getByTestId(`order-${order.orderReference}`);
  await expect(row).toContainText('Assigned');

  await orders.advanceOrder(scenario, 'completed');

  await expect(row).toContainText('Completed');
  await row.click();
  await expect(page.getByTestId('payment-summary')).toContainText('Amount charged€11.10');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Receipt/ }).click();
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF/);
  expect(await api.get(support, `/support/orders/${order.id}/payments`)).toMatchObject({
    payments: [{ status: 'captured', amountCents: 1110 }],
  });
});

test('acceptance 12: shows the cached history offline and disables the tiles', async ({
  orders,
  openWindow,
  t,
}) => {
  const { customer, order } = await orders.createOrder({ state: 'completed' });
  const page = await openWindow(customer, { path: '/orders' });
  await expect(page.getByTestId(`order-${order.orderReference}`)).toBeVisible();
  await expect.poll(() => readOfflineCache(page)).toContain(order.orderReference);

  // A browser needs the network for the app's own files, so the cold start only lacks the API.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByTestId('tile-ride')).toBeVisible();
  await page.context().setOffline(true);

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByTestId('tile-ride')).toBeDisabled();
  await getButton(page, t('actions.openMenu')).click();
  await page.getByRole('button', { name: 'Orders' }).click();
  await expect(page.getByTestId(`order-${order.orderReference}`)).toContainText(DROPOFF.address);
});

test('keeps the last position offline and catches up on reconnection', async ({
  orders,
  openWindow,
}) => {
  const scenario = await orders.createOrder({ state: 'driver_en_route' });
  const page = await openWindow(scenario.customer, { path: getTrackingPath(scenario.order) });
  await expect(page.getByTestId('vehicle-marker')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText(/^Last position at \d\d:\d\d$/)).toBeVisible();
  await orders.advanceOrder(scenario, 'arrived');
  await page.context().setOffline(false);

  await expect(page.getByTestId('tracking-arrived')).toBeVisible();
});

test('tells a customer on another screen of a cancellation and drops the driver from the cache', async ({
  orders,
  openWindow,
}) => {
  const scenario = await orders.createOrder({ state: 'driver_en_route' });
  const { customer, driver, order } = scenario;
  const page = await openWindow(customer, { path: getTrackingPath(order) });
  await expect.poll(() => readOfflineCache(page)).toContain(driver.phone);
  await getButton(page, 'Back').click();

  await orders.advanceOrder(scenario, 'cancelled');

  await expect(page.getByText(`Order ${order.orderReference} · Order cancelled`)).toBeVisible();
  await expect.poll(() => readOfflineCache(page)).not.toContain(driver.id);
});
