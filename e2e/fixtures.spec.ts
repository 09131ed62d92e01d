import { expect, test } from './fixtures';

for (const type of ['ride', 'child', 'delivery', 'pickup', 'tour'] as const) {
  test(`fixtures: complete and charge a ${type} order`, async ({ orders }) => {
    const scenario = await orders.createOrder({ type, state: 'completed' });

    await orders.waitForCharge(scenario);

    expect(scenario.order.chargedCents).toBe(scenario.order.totalCents);
  });
}

test('fixtures: expire an order through the timers worker', async ({ orders }) => {
  const { order } = await orders.createOrder({ state: 'no_driver' });

  expect(order.state).toBe('no_driver');
});

test('fixtures: offer an order automatically in a leased city', async ({ api, orders }) => {
  const city = await api.leaseCity();
  const driver = await api.createAccount('driver', { cityName: city.name });
  await orders.startDuty(driver, city.pickup);

  const { order } = await orders.createOrder({ city, driver });

  await expect
    .poll(() => api.get(driver, '/driver/shift'))
    .toMatchObject({ offer: { orderId: order.id } });
});

test('fixtures: read an emailed sign-in code', async ({ api }) => {
  const { email } = await api.createAccount('customer');
  await api.post(null, '/auth/code/request', { email });

  const code = await api.readCode(email);

  expect(await api.post(null, '/auth/code/verify', { email, code })).toHaveProperty('accessToken');
});
