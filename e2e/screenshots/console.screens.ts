import { API_URL, expect, getNearbyPoint, PICKUP } from '../fixtures';
import { test } from '../fixtures/console';
import { createFlaggedOrder, lockCode } from '../pages/console';
import { holdRequests } from '../pages/ordering';

test('board and unassigned order', async ({ api, orders, openConsole, captureScreen }) => {
  const customer = await api.createAccount('customer', {
    firstName: 'Marie-Charlotte',
    lastName: 'de La Rochefoucauld',
  });
  await orders.createOrder({ type: 'tour' });
  await orders.createOrder({ type: 'delivery', customer });
  const { order, driver } = await orders.createOrder();
  await orders.startDuty(driver);
  await orders.startDuty(
    await api.createAccount('driver', { firstName: 'Inès', vehicleLabel: 'Cyclo 7' }),
    getNearbyPoint(getNearbyPoint(PICKUP)),
  );
  const operator = await openConsole({ support: await api.createAccount('admin') });
  await operator.page.getByRole('combobox').selectOption({ label: 'Lyon' });
  await expect(operator.getRow(order)).toBeVisible();
  await captureScreen(operator.page, 'board');

  await operator.getRow(order).click();
  await expect(operator.panel.getByTestId(/^assign-/).first()).toBeVisible();
  await captureScreen(operator.page, 'order-unassigned');
});

test('edit and cancellation', async ({ api, orders, openConsole, captureScreen, t }) => {
  const scenario = await orders.createOrder({ state: 'driver_en_route' });
  const operator = await openConsole(scenario, {
    path: `/support/orders/${scenario.order.id}?queue=in_progress`,
  });
  await expect(operator.panel.getByRole('listitem').first()).toBeAttached();
  await captureScreen(operator.page, 'order-en-route');

  await operator.getButton('incident.open.action').click();
  await captureScreen(operator.page, 'incident');
  await operator.getButton('common:actions.back').click();

  await operator.getButton('cancel.action').click();
  await captureScreen(operator.page, 'cancel');
  await operator.getButton('common:actions.back').click();

  await operator.getButton('common:actions.edit').click();
  await operator.chooseDropoff('confluences', 'Musée des Confluences');
  await expect(operator.dialog).toContainText(t('support:edit.previousTotal'));
  await captureScreen(operator.page, 'edit');

  await api.patch(scenario.support, `/orders/${scenario.order.id}/state`, { state: 'requested' });
  await expect(operator.page.getByTestId('conflict-notice')).toBeVisible();
  await captureScreen(operator.page, 'edit-conflict');
});

test('failed hand-over', async ({ api, orders, openConsole, captureScreen }) => {
  const scenario = await orders.createOrder({
    type: 'child',
    state: 'in_progress',
    quote: { note: 'Portail vert, sonner deux fois' },
  });
  await lockCode(api, scenario, 'completed');
  const operator = await openConsole(scenario);
  await expect(operator.getButton('step.handover.action')).toBeVisible();
  await captureScreen(operator.page, 'order-handover-failed');

  await operator.getButton('step.handover.action').click();
  await captureScreen(operator.page, 'step');
});

test('completed order and refund', async ({ orders, openConsole, captureScreen }) => {
  const scenario = await orders.createOrder({ state: 'completed' });
  const operator = await openConsole(scenario, {
    path: `/support/orders/${scenario.order.id}?queue=past`,
  });
  await operator.getButton('refund.action').click();
  await operator.dialog.getByRole('textbox').first().fill('1,50');
  await captureScreen(operator.page, 'refund');

  await operator.submitReason('Retard à la prise en charge');
  await expect(operator.dialog).toBeHidden();
  await captureScreen(operator.page, 'order-completed');
});

test('board states', async ({ api, openConsole, captureScreen, t }) => {
  const operator = await openConsole({ support: await api.createAccount('support') });
  const { page } = operator;
  // The development map draws Nice, and no test orders there.
  await page.getByRole('combobox').selectOption({ label: 'Nice' });
  await expect(page.getByText(t('support:board.empty.attention.title'))).toBeVisible();
  await captureScreen(page, 'board-empty');

  await operator.searchField.fill('06 12');
  await expect(page.getByText(t('support:board.noMatch.title'))).toBeVisible();
  await captureScreen(page, 'board-no-match');

  await operator.getButton('navigation.account').click();
  await captureScreen(page, 'account');
  await page.keyboard.press('Escape');

  const releaseRequests = await holdRequests(
    page,
    `${API_URL}/support/orders?*`,
    500,
    'internal_error',
  );
  await operator.selectQueue('past');
  await captureScreen(page, 'board-loading');

  releaseRequests();
  await expect(page.getByText(t('errorTitle'))).toBeVisible();
  await captureScreen(page, 'board-error');

  await page.unrouteAll({ behavior: 'wait' });
  await operator.selectQueue('attention');
  await page.context().setOffline(true);
  await expect(page.getByText(t('connectivity.offline'), { exact: true })).toBeVisible();
  await captureScreen(page, 'board-offline');
});

test('national map', async ({ api, openConsole, captureScreen }) => {
  const { page } = await openConsole(
    { support: await api.createAccount('admin') },
    {
      preparePage: async (newPage) => {
        await newPage.route(`${API_URL}/support/orders?*`, (route) =>
          route.fulfill({ json: { items: [], nextCursor: null } }),
        );
        await newPage.route(`${API_URL}/support/drivers?*`, (route) => route.fulfill({ json: [] }));
      },
    },
  );
  await expect(page.getByTestId('city-marker').first()).toBeVisible();
  await captureScreen(page, 'board-all-cities');
});

test('payments', async ({ api, orders, openConsole, captureScreen, t }) => {
  const scenario = await createFlaggedOrder(api, orders);
  const operator = await openConsole(scenario, { path: '/support/payments' });
  const { page } = operator;
  const row = page.getByTestId(`row-${scenario.order.id}`);
  await expect(row).toBeVisible();
  await captureScreen(page, 'payments');

  await row.getByRole('button', { name: t('support:writeOff.action') }).click();
  await captureScreen(page, 'write-off');
  await operator.submitReason('Client injoignable');
  await expect(row).toBeHidden();

  const releaseRequests = await holdRequests(
    page,
    `${API_URL}/support/bills?*`,
    500,
    'internal_error',
  );
  await page.getByRole('radio', { name: t('support:payments.due.label') }).click();
  await captureScreen(page, 'payments-loading');

  releaseRequests();
  await expect(page.getByText(t('errorTitle'))).toBeVisible();
  await captureScreen(page, 'payments-error');

  await page.route(`${API_URL}/support/bills?*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await expect(page.getByText(t('support:payments.due.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'payments-empty');
});
