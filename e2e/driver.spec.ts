import { API_URL, expect, getNearbyPoint, PICKUP, test as baseTest } from './fixtures';
import type { Account, Scenario } from './fixtures';
import { addPassenger } from './fixtures/orderEdits';
import type { OrderOptions } from './fixtures/orders';
import type { WindowOptions } from './fixtures/windows';
import { DriverPage } from './pages/driver';

interface DriverFixtures {
  openDriver: (account: Account, options?: WindowOptions) => Promise<DriverPage>;
  /** Creates an order, and opens the window of its driver. */
  openOrder: (options: OrderOptions) => Promise<{ app: DriverPage; scenario: Scenario }>;
  /** Opens a driver on duty in a city of their own, then creates an order that is offered. */
  openOffer: (path?: string) => Promise<{ app: DriverPage; scenario: Scenario }>;
  expectState: (scenario: Scenario, state: string) => Promise<void>;
}

const test = baseTest.extend<DriverFixtures>({
  openDriver: ({ openWindow, t }, use) =>
    use(async (account, options) => new DriverPage(await openWindow(account, options), t)),

  openOrder: ({ orders, openDriver }, use) =>
    use(async (options) => {
      const scenario = await orders.createOrder(options);
      return { scenario, app: await openDriver(scenario.driver) };
    }),

  openOffer: ({ api, orders, openDriver }, use) =>
    use(async (path) => {
      const city = await api.leaseCity();
      const driver = await api.createAccount('driver', { cityName: city.name });
      const position = getNearbyPoint(city.pickup);
      await orders.startDuty(driver, position);
      const app = await openDriver(driver, { position, path });
      await app.page.waitForRequest(`${API_URL}/driver/pings`);
      return { app, scenario: await orders.createOrder({ city, driver }) };
    }),

  expectState: ({ orders }, use) =>
    use((scenario, state) =>
      expect.poll(async () => (await orders.refreshOrder(scenario)).state).toBe(state),
    ),
});

function getWrongCode(code: string | null): string {
  return code === '0000' ? '1111' : '0000';
}

test.describe('duty', () => {
  test('shares the position on duty and erases it off duty', async ({ api, openDriver }) => {
    const driver = await api.createAccount('driver');
    const app = await openDriver(driver);
    const getShift = () => api.get(driver, '/driver/shift');

    await app.goOnDuty();
    await app.page.context().setGeolocation({ latitude: 45.76, longitude: 4.84 });
    await app.page.reload();
    await expect.poll(getShift).toMatchObject({ onDuty: true, position: { lat: 45.76 } });

    await app.getButton('driver:duty.end').click();
    await expect(app.getButton('driver:duty.start')).toBeVisible();
    expect(await getShift()).toMatchObject({ onDuty: false, position: null });
  });

  test('stays off duty, with the reason, without a position', async ({ api, openDriver }) => {
    const driver = await api.createAccount('driver');
    const app = await openDriver(driver, { position: null });

    await app.getButton('driver:duty.start').click();
    await app.getButton('actions.continue').click();

    await expect(app.getText('driver:duty.failures.denied')).toBeVisible();
    expect(await api.get(driver, '/driver/shift')).toMatchObject({ onDuty: false });
  });

  test('ends the duty when signing out', async ({ api, openDriver }) => {
    const driver = await api.createAccount('driver');
    const app = await openDriver(driver);
    await app.goOnDuty();

    await app.openMenuItem('actions.signOut');
    await app.getButton('driver:signOut.confirm').click();

    await expect(app.page.getByTestId('driver-home')).toBeHidden();
    const { email, password } = driver;
    const session = await api.post<Account>(null, '/auth/login', { email, password });
    expect(await api.get(session, '/driver/shift')).toMatchObject({ onDuty: false });
  });
});

test.describe('proposals', () => {
  test('accepts an automatic offer', async ({ openOffer, expectState }) => {
    const { app, scenario } = await openOffer();
    await expect(app.getText('driver:proposal.title.ride')).toBeVisible();
    await app.acceptOrder();
    await expectState(scenario, 'driver_en_route');
  });

  test('declines an automatic offer', async ({ openOffer, expectState }) => {
    const { app, scenario } = await openOffer();
    await app.getButton('driver:proposal.decline').click();
    await expect(app.getText('driver:duty.onTitle')).toBeVisible();
    await expectState(scenario, 'requested');
  });

  test('accepts an offer over another screen and returns to the map', async ({ openOffer }) => {
    const { app } = await openOffer('/driver/history');
    await app.acceptOrder();
    await expect(app.page.getByTestId('driver-history')).toBeHidden();
  });

  test('declines an order assigned by support', async ({ openOrder, expectState }) => {
    const { app, scenario } = await openOrder({ state: 'assigned' });
    await app.getButton('driver:proposal.decline').click();
    await expect(app.getText('driver:duty.onTitle')).toBeVisible();
    await expectState(scenario, 'requested');
  });
});

for (const type of ['ride', 'child', 'delivery', 'pickup', 'tour'] as const) {
  test(`completes an order of type ${type}`, async ({ openOrder, expectState }) => {
    const { app, scenario } = await openOrder({ type, state: 'assigned' });

    await app.acceptOrder();
    await app.markArrived();
    await app.startTrip(scenario.order);
    await app.completeOrder(scenario.order);

    await expectState(scenario, 'completed');
    await app.openMenuItem('driver:menu.history');
    await expect(app.page.getByText(scenario.order.orderReference)).toBeVisible();
  });
}

test.describe('codes', () => {
  test('counts a wrong pickup code, then accepts the right one', async ({
    openOrder,
    expectState,
  }) => {
    const { app, scenario } = await openOrder({ state: 'arrived' });
    await app.pressStep('in_progress');

    await app.enterCode('pickup', getWrongCode(scenario.order.pickupCode));
    await expect(app.getText('driver:code.remaining', { count: 4 })).toBeVisible();
    await app.enterCode('pickup', scenario.order.pickupCode);

    await expectState(scenario, 'in_progress');
  });

  test('keeps the driver with the child after five wrong codes', async ({ openOrder }) => {
    const { app, scenario } = await openOrder({ type: 'child', state: 'in_progress' });
    const wrongCode = getWrongCode(scenario.order.handoverCode);
    await app.pressStep('completed');

    for (const count of [4, 3, 2, 1]) {
      await app.enterCode('handover', wrongCode);
      await expect(app.getText('driver:code.remaining', { count })).toBeVisible();
    }
    await app.enterCode('handover', wrongCode);

    await expect(app.getText('driver:childWait.alerted')).toBeVisible();
    await expect(app.getButton('driver:code.enter')).toBeHidden();
  });

  test('records who took a parcel without the code', async ({ openOrder, orders, t }) => {
    const { app, scenario } = await openOrder({ type: 'delivery', state: 'in_progress' });
    await app.pressStep('completed');
    await app.getButton('driver:code.missing').click();

    await app.page.getByRole('textbox', { name: t('driver:receiver.label') }).fill(' Marc Dupuis ');
    await app.getButton('driver:receiver.submit').click();

    await expect
      .poll(() => orders.refreshOrder(scenario))
      .toMatchObject({ state: 'completed', handover: { receiverName: 'Marc Dupuis' } });
  });

  test('leaves a child escort without the code to support', async ({ openOrder, api }) => {
    const { app, scenario } = await openOrder({ type: 'child', state: 'in_progress' });
    await app.pressStep('completed');
    await app.getButton('driver:code.missing').click();
    await expect(app.getText('driver:childWait.title', { name: 'Léa' })).toBeVisible();

    await app.getButton('driver:childWait.alert').click();
    await expect(app.getText('driver:childWait.alerted')).toBeVisible();
    await api.patch(scenario.support, `/orders/${scenario.order.id}/state`, {
      state: 'completed',
      reason: 'The parent confirmed by phone',
    });

    await expect(app.getText('driver:completed.title')).toBeVisible();
  });
});

test.describe('changes by support', () => {
  test('tells the driver of a cancellation', async ({ openOrder, orders }) => {
    const { app, scenario } = await openOrder({ state: 'driver_en_route' });
    await expect(app.page.getByRole('heading', { name: PICKUP.address })).toBeVisible();

    await orders.advanceOrder(scenario, 'cancelled');

    await expect(app.getText('driver:notices.cancelled.message')).toBeVisible();
    await app.getButton('driver:notices.acknowledge').click();
    await expect(app.getText('driver:duty.onTitle')).toBeVisible();
  });

  test('tells the driver of an edit', async ({ openOrder, api, t }) => {
    const { app, scenario } = await openOrder({ state: 'driver_en_route' });
    await expect(app.page.getByRole('heading', { name: PICKUP.address })).toBeVisible();

    await addPassenger(api, scenario);

    const fields = t('driver:notices.fields.passengers');
    await expect(app.getText('driver:notices.edited.message', { fields })).toBeVisible();
  });

  test('tells the driver of a removal', async ({ openOrder, api }) => {
    const { app, scenario } = await openOrder({ state: 'driver_en_route' });
    await expect(app.page.getByRole('heading', { name: PICKUP.address })).toBeVisible();

    await api.patch(scenario.support, `/orders/${scenario.order.id}/state`, { state: 'requested' });

    await expect(app.getText('driver:notices.reassigned.message')).toBeVisible();
  });
});

test('sends steps made without signal once, in order, after a restart', async ({
  openOrder,
  expectState,
}) => {
  const { app, scenario } = await openOrder({ type: 'pickup', state: 'driver_en_route' });
  const { page } = app;
  const sentStates: string[] = [];
  page.on('response', (response) => {
    const request = response.request();
    if (request.method() === 'PATCH') sentStates.push(request.postDataJSON().state);
  });
  await expect(app.getButton('driver:order.next.arrived')).toBeEnabled();

  // Only the API is cut off, since the page itself must load again.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await app.markArrived();
  await app.startTrip(scenario.order);
  await page.reload();
  await expect(app.getText('driver:queue.pending', { count: 2 })).toBeVisible();
  await app.pressStep('completed');
  await expect(app.getText('driver:queue.needsConnection')).toBeVisible();
  await page.unroute(`${API_URL}/**`);

  await expectState(scenario, 'in_progress');
  await expect(app.getText('driver:queue.pending', { count: 1 })).toBeHidden();
  await expect.poll(() => sentStates).toEqual(['arrived', 'in_progress']);
});
