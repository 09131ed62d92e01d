import { API_URL, DROPOFF, expect, getNearbyPoint, PICKUP, test } from '../fixtures';
import { addPassenger } from '../fixtures/orderEdits';
import { DriverPage } from '../pages/driver';
import { holdRequests } from '../pages/ordering';

const NOTE = 'Portail vert au fond de la cour, sonnez deux fois.';
const OFFER_DURATION_MS = 60_000;
const position = getNearbyPoint(PICKUP);

function getTomorrow(): string {
  return new Date(Date.now() + 24 * 60 * 60_000).toISOString();
}

test('duty', async ({ api, openWindow, t, captureScreen }) => {
  const page = await openWindow(await api.createAccount('driver'), { position: null });
  const app = new DriverPage(page, t);
  await expect(app.getButton('driver:duty.start')).toBeVisible();
  await captureScreen(page, 'off-duty');

  await app.getButton('driver:duty.start').click();
  await expect(app.getText('driver:permissions.title')).toBeVisible();
  await captureScreen(page, 'permissions');
  await app.getButton('actions.continue').click();
  await expect(app.getText('driver:duty.stillOff')).toBeVisible();
  await captureScreen(page, 'no-position');

  await page.context().setGeolocation({ latitude: PICKUP.lat, longitude: PICKUP.lon });
  await page.context().grantPermissions(['geolocation']);
  await app.goOnDuty();
  await captureScreen(page, 'on-duty');
  await app.getButton('actions.openMenu').click();
  await captureScreen(page, 'drawer');
});

test('secondary screens', async ({ api, openWindow, t, captureScreen }) => {
  const page = await openWindow(await api.createAccount('driver'));
  const app = new DriverPage(page, t);
  for (const name of ['upcoming', 'history']) {
    await app.openMenuItem(`driver:menu.${name}`);
    await expect(app.getText(`driver:${name}.emptyTitle`)).toBeVisible();
    await captureScreen(page, `${name}-empty`);
    await app.getButton('driver:backToMap').click();
  }
  await app.openMenuItem('driver:menu.profile');
  await captureScreen(page, 'profile');
});

for (const [name, path] of Object.entries({ home: '/', history: '/driver/history' })) {
  test(`${name} loading and error`, async ({ api, openWindow, t, captureScreen }) => {
    let failRequests = () => {};
    const page = await openWindow(await api.createAccount('driver'), {
      path,
      preparePage: async (newPage) => {
        failRequests = await holdRequests(newPage, `${API_URL}/driver/**`, 500, 'internal_error');
      },
    });
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await captureScreen(page, `${name}-loading`);
    failRequests();
    await expect(new DriverPage(page, t).getButton('actions.retry')).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}

for (const [name, path] of Object.entries({ offer: '/', 'offer-overlay': '/driver/profile' })) {
  test(name, async ({ api, orders, openWindow, t, captureScreen }) => {
    // The development map draws Lyon, where dispatch is off, so the offer is added to the shift.
    const { order, driver } = await orders.createOrder({
      type: 'delivery',
      quote: { parcelSize: 'M' },
    });
    await orders.startDuty(driver, position);
    const shift = await api.get<object>(driver, '/driver/shift');
    const offer = {
      ...order,
      state: undefined,
      orderId: order.id,
      approachS: 180,
      offeredAt: new Date().toISOString(),
      expiresAt: new Date(Date.now() + OFFER_DURATION_MS).toISOString(),
    };
    const page = await openWindow(driver, {
      path,
      position,
      preparePage: (newPage) =>
        newPage.route(`${API_URL}/driver/shift`, (route) =>
          route.fulfill({ json: { ...shift, offer } }),
        ),
    });
    await expect(new DriverPage(page, t).getButton('driver:proposal.accept')).toBeVisible();
    await captureScreen(page, name);
  });
}

test('child escort', async ({ orders, openWindow, t, captureScreen }) => {
  const scenario = await orders.createOrder({
    type: 'child',
    state: 'assigned',
    quote: { note: NOTE },
  });
  const page = await openWindow(scenario.driver, { position });
  const app = new DriverPage(page, t);
  await expect(app.getButton('driver:proposal.accept')).toBeVisible();
  await captureScreen(page, 'assignment');
  await app.acceptOrder();
  await captureScreen(page, 'child-en-route');

  await orders.advanceOrder(scenario, 'in_progress');
  await app.pressStep('completed');
  await app.enterCode('handover', scenario.order.handoverCode === '0000' ? '1111' : '0000');
  await expect(app.getText('driver:code.remaining', { count: 4 })).toBeVisible();
  await captureScreen(page, 'code-incorrect');
  await app.getButton('driver:code.missing').click();
  await captureScreen(page, 'child-without-code');
  await app.getButton('driver:childWait.alert').click();
  await expect(app.getText('driver:childWait.alerted')).toBeVisible();
  await captureScreen(page, 'child-awaiting-support');
});

test('ride', async ({ orders, openWindow, t, captureScreen }) => {
  const scenario = await orders.createOrder({ state: 'driver_en_route' });
  const page = await openWindow(scenario.driver, { position });
  const app = new DriverPage(page, t);
  await expect(app.getButton('driver:order.next.arrived')).toBeEnabled();
  await captureScreen(page, 'en-route');

  await page.context().setOffline(true);
  await app.markArrived();
  await captureScreen(page, 'step-queued');
  await app.pressStep('in_progress');
  await captureScreen(page, 'code-offline');
  await page.context().setOffline(false);
  await app.getButton('driver:code.missing').click();
  await captureScreen(page, 'code-missing');
  await app.getButton('actions.close').click();

  await app.getButton('driver:incident.title').click();
  await captureScreen(page, 'incident');
  await page.getByRole('radio', { name: t('driver:incident.kinds.vehicle_problem') }).click();
  await app.getButton('driver:incident.submit').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.getButton('actions.callSupport').focus();
  await captureScreen(page, 'details-with-incident');
});

test('tour', async ({ orders, openWindow, t, captureScreen }) => {
  const { driver } = await orders.createOrder({ type: 'tour', state: 'in_progress' });
  const page = await openWindow(driver, { position });
  const app = new DriverPage(page, t);
  await expect(app.getButton('driver:order.next.completed')).toBeEnabled();
  await captureScreen(page, 'tour');
  await app.pressStep('completed');
  await captureScreen(page, 'early-completion');
});

test('delivery and history', async ({ orders, openWindow, t, captureScreen }) => {
  const earlier = await orders.createOrder({ state: 'driver_en_route' });
  const { driver } = earlier;
  await orders.advanceOrder(earlier, 'cancelled');
  await orders.createOrder({ driver, type: 'tour', state: 'completed' });
  await orders.createOrder({ driver, type: 'delivery', state: 'in_progress' });
  const page = await openWindow(driver, { position });
  const app = new DriverPage(page, t);
  await expect(page.getByRole('heading', { name: DROPOFF.address })).toBeVisible();
  await captureScreen(page, 'delivery-in-progress');

  await app.pressStep('completed');
  await app.getButton('driver:code.missing').click();
  await page.getByRole('textbox', { name: t('driver:receiver.label') }).fill('Marc Dupuis');
  await captureScreen(page, 'receiver-name');
  await app.getButton('driver:receiver.submit').click();
  await captureScreen(page, 'completed');
  await app.openMenuItem('driver:menu.history');
  await expect(page.getByText(earlier.order.orderReference)).toBeVisible();
  await captureScreen(page, 'history');
});

test('notices and upcoming orders', async ({ api, orders, openWindow, t, captureScreen }) => {
  const scenario = await orders.createOrder({ state: 'driver_en_route' });
  const { driver } = scenario;
  const page = await openWindow(driver, { position });
  const app = new DriverPage(page, t);
  await expect(app.getButton('driver:order.next.arrived')).toBeVisible();
  await addPassenger(api, scenario);
  await expect(app.getText('driver:notices.edited.title')).toBeVisible();
  await captureScreen(page, 'notice-edited');
  await orders.advanceOrder(scenario, 'cancelled');
  await expect(app.getText('driver:notices.cancelled.title')).toBeVisible();
  await captureScreen(page, 'notice-cancelled');
  await app.getButton('driver:notices.acknowledge').click();

  const quote = { scheduledAt: getTomorrow(), note: NOTE };
  await orders.createOrder({ driver, type: 'child', state: 'assigned', quote });
  await expect(app.getText('driver:notices.scheduled.title')).toBeVisible();
  await captureScreen(page, 'notice-scheduled');
  await app.getButton('driver:notices.acknowledge').click();
  await captureScreen(page, 'on-duty-with-upcoming');
  await app.openMenuItem('driver:menu.upcoming');
  await captureScreen(page, 'upcoming');
});
