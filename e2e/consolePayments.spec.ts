import { expect } from './fixtures';
import { test } from './fixtures/console';
import { submitCardPage } from './pages/account';
import { createFlaggedOrder } from './pages/console';

const APPROVED_CARD = '4242424242424242';

test('refunds part of a charge, then the rest', async ({ orders, openConsole }) => {
  const operator = await openConsole(await orders.createOrder({ state: 'completed' }));

  await operator.getButton('refund.action').click();
  await operator.dialog.getByLabel('Amount (€)').fill('1,50');
  await operator.submitReason('Late pickup');
  await expect(operator.dialog).toBeHidden();
  await operator.getButton('refund.action').click();
  await operator.submitReason('Complaint');

  await expect(operator.panel).toContainText(/Refund of €1\.50.*Refund of €9\.60/);
  await expect(operator.panel.getByRole('button', { name: /Credit note/ })).toHaveCount(2);
  await expect(operator.getButton('refund.action')).toBeHidden();
});

test('downloads the receipt', async ({ orders, openConsole }) => {
  const operator = await openConsole(await orders.createOrder({ state: 'completed' }));
  const downloadPromise = operator.page.waitForEvent('download');

  await operator.panel.getByRole('button', { name: /Receipt/ }).click();

  expect((await downloadPromise).suggestedFilename()).toMatch(/\.pdf$/);
});

test('retries a flagged payment, then writes it off', async ({ api, orders, openConsole }) => {
  const scenario = await createFlaggedOrder(api, orders);
  const operator = await openConsole(scenario, { path: '/support/payments' });
  const row = operator.page.getByTestId(`row-${scenario.order.id}`);

  await row.getByRole('button', { name: 'Retry' }).click();
  await expect(row).toContainText('5 failures');

  await row.getByRole('button', { name: 'Write off' }).click();
  await operator.submitReason('Customer unreachable');
  await expect(row).toBeHidden();
  expect(await orders.refreshOrder(scenario)).toMatchObject({ billStatus: 'written_off' });
});

test('refunds without crypto.randomUUID, as on a plain HTTP address', async ({
  orders,
  openConsole,
}) => {
  const operator = await openConsole(await orders.createOrder({ state: 'completed' }), {
    preparePage: (page) => page.addInitScript('delete Crypto.prototype.randomUUID'),
  });

  await operator.getButton('refund.action').click();
  await operator.submitReason('Complaint');

  await expect(operator.panel).toContainText('Refund of €11.10');
});

test('clears a flagged payment once its retry succeeds on a new card', async ({
  api,
  orders,
  openConsole,
  openWindow,
  t,
}) => {
  const scenario = await createFlaggedOrder(api, orders);
  const operator = await openConsole(scenario, { path: '/support/payments' });
  const row = operator.page.getByTestId(`row-${scenario.order.id}`);
  await expect(row).toContainText('4 failures');
  const customerPage = await openWindow(scenario.customer, { path: '/card' });

  await submitCardPage(customerPage, t('profile:card.replace'), APPROVED_CARD);

  await expect(row).toBeHidden();
  await expect
    .poll(() => orders.refreshOrder(scenario))
    .toMatchObject({ billStatus: 'paid', chargedCents: 1110 });
});
