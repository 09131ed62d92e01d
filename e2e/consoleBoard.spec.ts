import { randomInt } from 'node:crypto';

import { expect } from './fixtures';
import { test } from './fixtures/console';
import { getConsolePath, lockCode, waitForFocusTrap } from './pages/console';
import { TOMORROW } from './pages/ordering';

/** Returns the five digit pairs of a number in a range reserved for fiction. */
function createPhonePairs(): string[] {
  return ['04', '65', '71', String(randomInt(10, 100)), String(randomInt(10, 100))];
}

test('finds an order by id, reference or any of its phones, however typed', async ({
  api,
  orders,
  openConsole,
}) => {
  const [customerPairs, recipientPairs, contactPairs] = [
    createPhonePairs(),
    createPhonePairs(),
    createPhonePairs(),
  ];
  const customer = await api.createAccount('customer', {
    phone: `+33${customerPairs.join('').slice(1)}`,
  });
  const parcel = await orders.createOrder({
    customer,
    type: 'delivery',
    quote: { recipientPhone: recipientPairs.join('') },
  });
  const escort = await orders.createOrder({
    type: 'child',
    quote: { meetContactPhone: contactPairs.join('') },
  });
  const operator = await openConsole({ support: parcel.support });

  const searches = [
    [customerPairs.join('.'), parcel.order],
    [`+33 (0)${contactPairs.join(' ').slice(1)}`, escort.order],
    [`0033${recipientPairs.join('').slice(1)}`, parcel.order],
    [` ${escort.order.orderReference.toLowerCase().replace('-', ' ')}`, escort.order],
    [parcel.order.id, parcel.order],
  ] as const;
  for (const [text, order] of searches) {
    await operator.findOrder(text);
    await expect(operator.panel.getByRole('heading', { name: order.orderReference })).toBeVisible();
  }
});

test('keeps the order, the queue and the city across a reload', async ({
  api,
  orders,
  openConsole,
}) => {
  const city = await api.leaseCity();
  const { order, support } = await orders.createOrder({ city, quote: { scheduledAt: TOMORROW } });
  const operator = await openConsole({ support });
  await operator.page.getByLabel('City', { exact: true }).selectOption(city.id);
  await operator.selectQueue('upcoming');
  await operator.getRow(order).click();
  await expect(operator.page).toHaveURL(new RegExp(getConsolePath(order)));

  await operator.page.reload();

  await expect(operator.panel).toContainText(order.orderReference);
  await expect(operator.getRow(order)).toBeVisible();
  await expect(operator.page.getByLabel('City', { exact: true })).toHaveValue(city.id);
});

test('moves an order between the queues and onto the map without a reload', async ({
  api,
  orders,
  openConsole,
}) => {
  const city = await api.leaseCity();
  const support = await api.createAccount('support');
  const operator = await openConsole({ support }, { path: `/support/orders?cityId=${city.id}` });
  await expect(operator.page.getByText('Nothing to handle')).toBeVisible();

  const scenario = await orders.createOrder({ city });
  const { order } = scenario;
  await expect(operator.getRow(order)).toContainText('Expires in');
  await expect(operator.page.getByTestId('map')).toContainText(order.orderReference);

  await orders.advanceOrder(scenario, 'driver_en_route');
  await expect(operator.getRow(order)).toBeHidden();
  await operator.selectQueue('in_progress');
  await expect(operator.getRow(order)).toContainText('On the way');
  await expect(operator.page.getByTestId('vehicle-marker')).toBeVisible();

  await orders.advanceOrder(scenario, 'completed');
  await operator.selectQueue('past');
  await expect(operator.getRow(order)).toContainText('Completed');
});

test('puts a failed child hand-over above an older order', async ({ api, orders, openConsole }) => {
  const city = await api.leaseCity();
  const escort = await orders.createOrder({ city, type: 'child', state: 'in_progress' });
  const ride = await orders.createOrder({ city });
  const operator = await openConsole(ride, { path: `/support/orders?cityId=${city.id}` });
  await expect(operator.getRow(ride.order)).toBeVisible();

  await lockCode(api, escort, 'completed');

  await expect(operator.getRow(escort.order)).toContainText('Urgent: child not handed over');
  await expect(operator.page.getByTestId('order-list').getByRole('button').last()).toContainText(
    ride.order.orderReference,
  );
});

test('switches automatic dispatch off for a city', async ({ api, openConsole }) => {
  const city = await api.leaseCity();
  const support = await api.createAccount('support');
  const operator = await openConsole({ support }, { path: `/support/orders?cityId=${city.id}` });

  await operator.page.getByRole('switch', { name: 'Auto dispatch' }).click();

  await expect(operator.page.getByText('must now be assigned by hand')).toBeVisible();
  const cities = await api.get<object[]>(support, '/support/cities');
  expect(cities).toContainEqual(expect.objectContaining({ id: city.id, autoDispatch: false }));
});

test('finds and changes an order with the keyboard alone', async ({ orders, openConsole }) => {
  const { order, support } = await orders.createOrder();
  const operator = await openConsole({ support });
  const { keyboard } = operator.page;
  await expect(operator.searchField).toBeVisible();

  await keyboard.press('/');
  await keyboard.type(order.orderReference);
  await keyboard.press('Enter');
  await expect(operator.panel).toContainText(order.orderReference);
  await keyboard.press('e');
  await expect(operator.dialog.getByRole('textbox', { name: 'Pickup' })).toBeFocused();
  await waitForFocusTrap(operator.page);
  await keyboard.press('Tab');
  await keyboard.type('gare part dieu');
  await expect(operator.dialog.getByRole('button', { name: 'Gare Part-Dieu' })).toBeVisible();
  await keyboard.press('Enter');
  await expect(operator.dialog.getByRole('button', { name: /^Save at/ })).toBeEnabled();
  await keyboard.press('Enter');

  await expect(operator.panel.getByTestId('route-dropoff')).toContainText('Gare Part-Dieu');
  await expect(operator.dialog).toBeHidden();
  await keyboard.press('Escape');
  await expect(operator.getRow(order)).toBeFocused();
});

test('moves between the search field and the rows with the arrow keys', async ({
  api,
  orders,
  openConsole,
}) => {
  const city = await api.leaseCity();
  await orders.createOrder({ city });
  const scenario = await orders.createOrder({ city });
  const operator = await openConsole(scenario, { path: `/support/orders?cityId=${city.id}` });
  const rows = operator.page.getByTestId('order-list').getByRole('button');
  await expect(rows.nth(1)).toBeVisible();

  await operator.searchField.press('ArrowDown');
  await operator.page.keyboard.press('ArrowDown');
  await expect(rows.nth(1)).toBeFocused();

  await operator.page.keyboard.press('ArrowUp');
  await operator.page.keyboard.press('ArrowUp');
  await expect(operator.searchField).toBeFocused();
});

test('shows an operator the board in place of an admin page', async ({ api, openConsole }) => {
  const support = await api.createAccount('support');
  const operator = await openConsole({ support }, { path: '/admin/activity' });

  await expect(operator.page.getByTestId('order-list')).toBeVisible();
  await expect(operator.page.getByRole('link', { name: 'Activity' })).toBeHidden();
});

test('follows the side navigation and the browser history', async ({ orders, openConsole }) => {
  const scenario = await orders.createOrder();
  const operator = await openConsole(scenario);
  await expect(operator.panel).toContainText(scenario.order.orderReference);

  await operator.page.getByRole('link', { name: 'Payments' }).click();
  await expect(operator.page).toHaveURL(/\/support\/payments$/);
  await operator.page.goBack();

  await expect(operator.panel).toContainText(scenario.order.orderReference);
});

test('signs out', async ({ api, openConsole }) => {
  const operator = await openConsole({ support: await api.createAccount('support') });

  await operator.getButton('navigation.signOut').click();

  await expect(operator.page.getByRole('button', { name: 'Create an account' })).toBeVisible();
});
