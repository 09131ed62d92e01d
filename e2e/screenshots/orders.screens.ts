import { randomUUID } from 'node:crypto';

import { API_URL, expect, test } from '../fixtures';
import { getButton } from '../pages/account';
import { holdRequests, TOMORROW } from '../pages/ordering';

test('history and details', async ({ api, orders, openWindow, t, captureScreen }) => {
  const completed = await orders.createOrder({
    type: 'child',
    state: 'completed',
    quote: { discountCode: 'BIENVENUE', note: 'Son cartable est dans l’entrée.' },
  });
  const { customer, support } = completed;
  const cancelled = await orders.createOrder({
    customer,
    type: 'delivery',
    state: 'driver_en_route',
  });
  await orders.advanceOrder(cancelled, 'cancelled');
  await orders.createOrder({ customer, type: 'tour', state: 'no_driver' });
  const upcoming = await orders.createOrder({ customer, quote: { scheduledAt: TOMORROW } });
  await orders.waitForCharge(completed);
  await api.post(support, `/support/orders/${completed.order.id}/refunds`, {
    id: randomUUID(),
    amountCents: 300,
    reason: 'Retard',
  });
  await api.backdateOrder(completed.order.id, 'completion');
  const page = await openWindow(customer, { path: '/orders' });
  await expect(page.getByTestId(`order-${upcoming.order.orderReference}`)).toBeVisible();
  await captureScreen(page, 'list');

  for (const [name, { order }] of Object.entries({ completed, cancelled, upcoming })) {
    await page.getByTestId(`order-${order.orderReference}`).click();
    await expect(page.getByTestId('payment-summary')).toBeVisible();
    await captureScreen(page, `detail-${name}`);
    if (name === 'completed') {
      await page.getByRole('button', { name: /PDF/ }).last().scrollIntoViewIfNeeded();
      await captureScreen(page, 'detail-receipts');
    }
    await getButton(page, t('actions.back')).click();
  }

  await page.context().setOffline(true);
  await captureScreen(page, 'list-offline');
  await page.getByText(t('orderState.no_driver')).click();
  await expect(getButton(page, t('actions.retry'))).toBeVisible();
  await captureScreen(page, 'detail-offline');
});

test('history without orders', async ({ api, openWindow, t, captureScreen }) => {
  const page = await openWindow(await api.createAccount('customer'));
  const failRequests = await holdRequests(page, `${API_URL}/orders?*`, 500, 'internal_error');
  await page.goto('/orders');
  await expect(page.getByTestId('orders')).toBeVisible();
  await captureScreen(page, 'list-loading');

  failRequests();
  await expect(page.getByText(t('errorTitle'))).toBeVisible();
  await captureScreen(page, 'list-error');

  await page.unrouteAll();
  await getButton(page, t('actions.retry')).click();
  await expect(page.getByText(t('orders:list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'list-empty');
});
