import type { Page } from '@playwright/test';

import { API_URL, expect, getNearbyPoint, PICKUP, test } from '../fixtures';
import { DESKTOP_VIEWPORT } from '../fixtures/windows';
import { getButton } from '../pages/account';
import { createLinkPath, getTrackingPath, shareTrackingLink, TOMORROW } from '../pages/ordering';

const MIDWAY_POINT = { lat: 45.766, lon: 4.842 };

function waitForStage(page: Page, stage: string): Promise<void> {
  return expect(page.getByTestId(`tracking-${stage}`)).toBeVisible();
}

test('ride approach', async ({ api, orders, openWindow, t, captureScreen }) => {
  const scenario = await orders.createOrder();
  const { customer, driver, order } = scenario;
  const page = await openWindow(customer, { path: getTrackingPath(order) });
  for (const state of ['requested', 'assigned', 'driver_en_route'] as const) {
    await orders.advanceOrder(scenario, state);
    await waitForStage(page, state);
    await captureScreen(page, state);
  }
  await getButton(page, t('home:sheet.expand')).click();
  await captureScreen(page, 'details');
  await getButton(page, t('home:sheet.collapse')).click();

  await getButton(page, t('tracking:actions.cancelOrChange')).click();
  await captureScreen(page, 'cancel-or-change');
  await getButton(page, t('actions.close')).click();

  await api.backdatePosition(driver.id, 70);
  await expect(page.getByText(t('tracking:position.delayed'))).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'delayed-offline');
  await page.context().setOffline(false);

  await orders.advanceOrder(scenario, 'cancelled');
  await waitForStage(page, 'cancelled');
  await captureScreen(page, 'cancelled');
});

test('child escort', async ({ orders, openWindow, t, captureScreen }) => {
  const scenario = await orders.createOrder({ type: 'child', state: 'arrived' });
  await orders.sendPing(scenario.driver, { ...PICKUP, lat: PICKUP.lat + 0.0008 });
  const page = await openWindow(scenario.customer, { path: getTrackingPath(scenario.order) });
  await waitForStage(page, 'arrived');
  await captureScreen(page, 'arrived');

  await getButton(page, t('tracking:share.title')).click();
  await shareTrackingLink(page, t);
  await captureScreen(page, 'share');
  await getButton(page, t('actions.close')).click();

  for (const state of ['in_progress', 'completed'] as const) {
    await orders.sendPing(scenario.driver, MIDWAY_POINT);
    await orders.advanceOrder(scenario, state);
    await waitForStage(page, state);
    await captureScreen(page, state);
  }
});

test('orders without a driver', async ({ api, orders, openWindow, t, captureScreen }) => {
  const scenario = await orders.createOrder({ type: 'tour', quote: { scheduledAt: TOMORROW } });
  const { customer, order } = scenario;
  const orderUrl = `${API_URL}/orders/${order.id}`;
  const page = await openWindow(customer, { path: getTrackingPath(order) });
  await waitForStage(page, 'scheduled');
  await captureScreen(page, 'scheduled');

  const body = await api.get<object>(customer, `/orders/${order.id}`);
  await page.route(orderUrl, (route) =>
    route.fulfill({ json: { ...body, needsCardUpdate: true } }),
  );
  await waitForStage(page, 'cardUpdate');
  await captureScreen(page, 'card-update');
  await page.unroute(orderUrl);

  await api.backdateOrder(order.id, 'dispatch');
  await orders.advanceOrder(scenario, 'no_driver');
  await waitForStage(page, 'no_driver');
  await captureScreen(page, 'no_driver');

  await page.goto(getTrackingPath({ ...order, id: customer.id }));
  await expect(getButton(page, t('orders:notFound.action'))).toBeVisible();
  await captureScreen(page, 'not-found');

  await page.route(`${API_URL}/orders/${customer.id}`, (route) => route.abort());
  await page.reload();
  await expect(getButton(page, t('actions.retry'))).toBeVisible();
  await captureScreen(page, 'error');
});

test('tracking link', async ({ api, orders, openWindow, t, captureScreen }) => {
  const scenario = await orders.createOrder({ type: 'child' });
  const { customer, driver, order } = scenario;
  const page = await openWindow(null, { path: await createLinkPath(api, customer, order) });
  await expect(page.getByTestId('tracking-link')).toBeVisible();
  await captureScreen(page, 'link-requested');

  await orders.advanceOrder(scenario, 'driver_en_route');
  await orders.sendPing(driver, getNearbyPoint(PICKUP));
  await expect(page.getByTestId('driver-card')).toBeVisible();
  await captureScreen(page, 'link-driver_en_route');

  await orders.advanceOrder(scenario, 'in_progress');
  await orders.sendPing(driver, MIDWAY_POINT);
  await page.reload();
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'link-in_progress');
  const phoneViewport = page.viewportSize()!;
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await captureScreen(page, 'link-desktop');
  await page.setViewportSize(phoneViewport);

  await orders.advanceOrder(scenario, 'completed');
  await expect(page.getByTestId('handover-code')).toBeHidden();
  await captureScreen(page, 'link-completed');

  await api.backdateOrder(order.id, 'completion');
  await expect(page.getByText(t('tracking:link.ended'))).toBeVisible();
  await captureScreen(page, 'link-ended');
});
