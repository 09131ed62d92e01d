import { expect } from './fixtures';
import { test } from './fixtures/console';
import { lockCode } from './pages/console';
import { fillContact, getTrackingPath } from './pages/ordering';

const STATION = 'Gare Part-Dieu';

test('acceptance 11: charges the base fare and shows the reason when support cancels an order en route', async ({
  orders,
  openConsole,
  openWindow,
}) => {
  const scenario = await orders.createOrder({ state: 'driver_en_route' });
  const customerPage = await openWindow(scenario.customer, {
    path: getTrackingPath(scenario.order),
  });
  const operator = await openConsole(scenario);

  await operator.getButton('cancel.action').click();
  await expect(operator.page.getByTestId('cancellation-fee')).toHaveText('€3.00');
  await operator.submitReason('Change of plan');

  await expect(operator.panel).toContainText('€3.00 charged');
  await expect(customerPage.getByRole('heading', { name: 'Order cancelled' })).toBeVisible();
  await expect(customerPage.getByText('Change of plan')).toBeVisible();
  expect(await orders.refreshOrder(scenario)).toMatchObject({
    state: 'cancelled',
    chargedCents: 300,
  });
});

test('waives the cancellation fee', async ({ orders, openConsole }) => {
  const operator = await openConsole(await orders.createOrder({ state: 'driver_en_route' }));

  await operator.getButton('cancel.action').click();
  await operator.page.getByRole('switch', { name: 'Waive the fee' }).click();
  await operator.submitReason('Driver late');

  await expect(operator.panel).toContainText('Cancellation fee waived');
  await expect(operator.panel).toContainText('Nothing was charged');
});

test('charges the total that was shown for a new address', async ({ orders, openConsole }) => {
  const scenario = await orders.createOrder();
  const operator = await openConsole(scenario);

  await operator.getButton('common:actions.edit').click();
  await operator.chooseDropoff('part dieu', STATION);
  const saveText = await operator.dialog.getByRole('button', { name: /^Save at/ }).innerText();
  await operator.saveEdit();

  await expect(operator.panel).toContainText('Edited: drop-off');
  await orders.advanceOrder(scenario, 'completed');
  await orders.waitForCharge(scenario);
  expect(scenario.order.chargedCents).toBe(Number(saveText.replace(/\D/g, '')));
  expect(scenario.order.chargedCents).not.toBe(1110);
});

test('replaces an address that is clicked, then typed over', async ({ orders, openConsole }) => {
  const operator = await openConsole(await orders.createOrder());
  const dropoffField = operator.dialog.getByRole('textbox', { name: 'Drop-off' });

  await operator.getButton('common:actions.edit').click();
  await dropoffField.click();
  await operator.page.keyboard.type('part dieu');

  await expect(dropoffField).toHaveValue('part dieu');
});

test('changes the time', async ({ orders, openConsole }) => {
  const operator = await openConsole(await orders.createOrder());
  const day = new Date(Date.now() + 48 * 3_600_000).toISOString().slice(0, 10);

  await operator.getButton('common:actions.edit').click();
  await operator.dialog.getByRole('radio', { name: 'Later' }).click();
  await operator.dialog.getByLabel('Date and time').fill(`${day}T14:35`);
  await operator.saveEdit();

  await expect(operator.panel).toContainText('Edited: time');
  await expect(operator.panel.getByText(/^Ride · .*14:35$/)).toBeVisible();
});

test('changes the type', async ({ orders, openConsole, t }) => {
  const scenario = await orders.createOrder();
  const operator = await openConsole(scenario);

  await operator.getButton('common:actions.edit').click();
  await operator.dialog.getByRole('radio', { name: 'Delivery' }).click();
  await fillContact(operator.page, t, 'Nadia Roux', '04.65.71.01.02');
  await operator.saveEdit();

  await expect(operator.panel).toContainText('Nadia Roux');
  expect((await orders.refreshOrder(scenario)).type).toBe('delivery');
});

for (const isUpdatedLive of [true, false]) {
  const detection = isUpdatedLive ? 'while typing' : 'on saving';
  test(`keeps both edits when a second operator meets a conflict ${detection}`, async ({
    api,
    orders,
    openConsole,
  }) => {
    const scenario = await orders.createOrder();
    const firstOperator = await openConsole(scenario);
    const secondOperator = await openConsole({
      ...scenario,
      support: await api.createAccount('support'),
    });
    const noteField = secondOperator.dialog.getByLabel('Note for the driver');
    await secondOperator.getButton('common:actions.edit').click();
    await noteField.fill('Blue door');
    let isFetchBlocked = !isUpdatedLive;
    await secondOperator.page.route(`**/support/orders/${scenario.order.id}`, (route) => {
      if (route.request().method() === 'PUT') isFetchBlocked = false;
      return isFetchBlocked ? route.abort() : route.continue();
    });

    await firstOperator.getButton('common:actions.edit').click();
    await firstOperator.chooseDropoff('part dieu', STATION);
    await firstOperator.saveEdit();
    await expect(firstOperator.panel).toContainText('Edited: drop-off');
    if (!isUpdatedLive) await secondOperator.saveEdit();

    await expect(secondOperator.page.getByTestId('conflict-notice')).toContainText(STATION);
    await expect(noteField).toHaveValue('Blue door');
    await expect(secondOperator.getButton('common:actions.save')).toBeDisabled();
    await secondOperator.getButton('conflict.accept').click();
    await secondOperator.saveEdit();
    await expect(firstOperator.panel).toContainText('Blue door');
    await expect(firstOperator.panel.getByTestId('route-dropoff')).toContainText(STATION);
  });
}

test('assigns, replaces and removes a driver', async ({ api, orders, openConsole }) => {
  const city = await api.leaseCity();
  const nearDriver = await api.createAccount('driver', { cityName: city.name, firstName: 'Karim' });
  const farDriver = await api.createAccount('driver', { cityName: city.name, firstName: 'Inès' });
  const scenario = await orders.createOrder({ city });
  await api.put(scenario.support, `/support/cities/${city.id}/dispatch`, { autoDispatch: false });
  await orders.startDuty(farDriver, city.dropoff);
  await orders.startDuty(nearDriver, city.pickup);
  const operator = await openConsole(scenario);
  await expect(operator.panel.getByRole('region', { name: 'Available drivers' })).toContainText(
    /Karim.*Inès/,
  );

  await operator.assignDriver(nearDriver.id);
  await expect(operator.panel).toContainText('Assigned to Karim');

  await operator.getButton('driver.replace').click();
  await operator.assignDriver(farDriver.id);
  await expect(operator.panel).toContainText('Assigned to Inès');

  await operator.getButton('driver.remove.action').click();
  await operator.getButton('driver.remove.submit').click();
  await expect(operator.panel).toContainText('Searching for a driver again');
});

test('opens an incident and resolves it', async ({ orders, openConsole }) => {
  const scenario = await orders.createOrder({ state: 'in_progress' });
  const operator = await openConsole(scenario);

  await operator.getButton('incident.open.action').click();
  await operator.getButton('incident.kinds.vehicle_problem').click();
  await operator.submitReason('Flat tyre');
  await expect(operator.dialog).toBeHidden();
  await operator.getButton('incident.resolve.action').click();
  await operator.submitReason('Repaired');

  await expect(operator.panel).toContainText('Incident resolved: Vehicle problem');
  expect((await orders.refreshOrder(scenario)).state).toBe('in_progress');
});

test('cancels for an absent customer through an incident', async ({ api, orders, openConsole }) => {
  const scenario = await orders.createOrder({ state: 'arrived' });
  await api.backdateOrder(scenario.order.id, 'arrival');
  const operator = await openConsole(scenario);

  await operator.getButton('cancel.action').click();
  await operator.getButton('incident.kinds.customer_absent').click();
  await operator.getButton('incident.open.submitToCancel').click();
  await expect(operator.page.getByTestId('cancellation-fee')).toHaveText('€3.00');
  await operator.submitReason('Nobody at the pickup');

  await expect(operator.panel).toContainText('€3.00 charged');
});

test('starts an order whose pickup code is locked', async ({ api, orders, openConsole }) => {
  const scenario = await orders.createOrder({ state: 'arrived' });
  await lockCode(api, scenario, 'in_progress');
  const operator = await openConsole(scenario);
  await expect(operator.panel).toContainText('The driver entered 5 wrong codes');

  await operator.getButton('step.start.action').click();
  await operator.submitReason('Checked by phone');

  await expect(operator.panel.getByRole('listitem').last()).toContainText(
    /Order started.*Checked by phone.*Operator/,
  );
});

test('completes a failed child hand-over with a recorded reason', async ({
  api,
  orders,
  openConsole,
}) => {
  const scenario = await orders.createOrder({ type: 'child', state: 'in_progress' });
  await lockCode(api, scenario, 'completed');
  const operator = await openConsole(scenario);

  await operator.getButton('step.handover.action').click();
  await operator.submitReason('The mother identified Anne Martin');

  await expect(operator.panel).toContainText('Hand-over confirmed by support');
  await expect(operator.panel).toContainText('The mother identified Anne Martin');
  await expect(operator.getRow(scenario.order)).toBeHidden();
});
