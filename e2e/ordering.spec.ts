import { randomUUID } from 'node:crypto';

import { DROPOFF, expect, PICKUP, test } from './fixtures';
import type { Order } from './fixtures/orders';
import { getButton, submitCardPage } from './pages/account';
import {
  applyDiscountCode,
  chooseAddress,
  dropConfirmationResponses,
  fillContact,
  getConfirmButton,
  openOrderForm,
  requestRideQuote,
  TOMORROW,
} from './pages/ordering';

const DECLINED_AUTHORIZATION_CARD = '4000000000009995';
// 11.10 EUR for any distance.
const FLAT_TARIFF = {
  baseCents: 1060,
  perKmCents: 0,
  perMinCents: 0,
  tourPer30Cents: 0,
  minCents: 0,
  bookingFeeCents: 50,
  vatBasisPoints: 2000,
};

interface OrderPage {
  items: (Order & { scheduledAt: string | null })[];
}

test('acceptance 03: quotes 11.10 € for a ride of 3.2 km and 14 min', async ({
  api,
  openWindow,
  t,
}) => {
  const page = await openWindow(await api.createAccount('customer'));

  await requestRideQuote(page, t);

  await expect(page.getByTestId('quote-total')).toHaveText('€11.10');
  await expect(page.getByText('3.2 km · 14 min · 1 passenger')).toBeVisible();
  await expect(getConfirmButton(page)).toHaveText('Confirm order and pay €11.10');
});

test('acceptance 04: applies a 20% code and counts it only on confirmation', async ({
  api,
  openWindow,
  t,
}) => {
  const admin = await api.createAccount('admin');
  const code = `T-${randomUUID().slice(0, 8)}`.toUpperCase();
  await api.post(admin, '/admin/discount-codes', {
    code,
    percentOff: 20,
    validFrom: new Date(Date.now() - 60_000).toISOString(),
    validTo: TOMORROW,
    maxUses: 5,
    onePerCustomer: false,
  });
  const readUsedCount = async () => {
    const { items } = await api.get<{ items: { code: string; usedCount: number }[] }>(
      admin,
      '/admin/discount-codes',
    );
    return items.find((item) => item.code === code)?.usedCount;
  };
  const page = await openWindow(await api.createAccount('customer'));
  await requestRideQuote(page, t);

  await applyDiscountCode(page, t, ` ${code.toLowerCase()} `);

  await expect(page.getByText('−€2.22')).toBeVisible();
  await expect(getConfirmButton(page)).toHaveText('Confirm order and pay €8.88');
  expect(await readUsedCount()).toBe(0);
  await getConfirmButton(page).click();
  await expect(page.getByTestId('tracking')).toBeVisible();
  expect(await readUsedCount()).toBe(1);
});

test('acceptance 05: blocks a drop-off outside the service area', async ({
  api,
  openWindow,
  t,
}) => {
  const page = await openWindow(await api.createAccount('customer'));
  const form = await openOrderForm(page, 'ride');

  await chooseAddress(page, t, 'dropoff', 'Eurexpo');

  await expect(form.getByText('Outside service area')).toBeVisible();
  await expect(getButton(page, 'See the price')).toBeDisabled();
});

test('acceptance 06: refuses a child escort without a meet contact', async ({
  api,
  openWindow,
  t,
}) => {
  const customer = await api.createAccount('customer');
  const page = await openWindow(customer);
  const form = await openOrderForm(page, 'child');
  await chooseAddress(page, t, 'dropoff');
  await form.getByLabel('First name').fill('Léa');

  await getButton(page, 'See the price').click();

  await expect(form.getByText('This field is required.')).toHaveCount(2);
  await expect(form.getByLabel('Name', { exact: true })).toBeFocused();
  expect((await api.get<OrderPage>(customer, '/orders')).items).toEqual([]);
});

test('quotes 16.10 € when a parcel at 11.10 € changes from S to L', async ({
  api,
  openWindow,
  t,
}) => {
  const city = await api.leaseCity();
  await api.put(
    await api.createAccount('admin'),
    `/admin/cities/${city.id}/tariffs/delivery`,
    FLAT_TARIFF,
  );
  const customer = await api.createAccount('customer');
  await api.post(customer, '/me/addresses', { kind: 'work', ...city.dropoff });
  const page = await openWindow(customer, { position: city.pickup });
  await page.getByTestId('tile-delivery').click();
  await page.getByTestId('order-form').getByTestId('route-dropoff').click();
  await page.getByTestId('address-search').getByRole('button', { name: 'Work' }).click();
  await fillContact(page, t, 'Nadia Roux', '06.12.34.56.78');
  await getButton(page, 'See the price').click();
  await expect(page.getByTestId('quote-total')).toHaveText('€11.10');

  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: /^L,/ }).click();
  await getButton(page, 'See the price').click();

  await expect(page.getByTestId('quote-total')).toHaveText('€16.10');
});

test('orders a parcel pickup to the customer’s own address', async ({ api, openWindow, t }) => {
  const customer = await api.createAccount('customer');
  const page = await openWindow(customer);
  const form = await openOrderForm(page, 'pickup');
  await expect(form.getByTestId('route-dropoff')).toContainText(PICKUP.address);
  await chooseAddress(page, t, 'pickup');

  await getButton(page, 'See the price').click();
  await getConfirmButton(page).click();

  await expect(page.getByTestId('tracking-requested')).toContainText(customer.lastName);
});

test('books a tour in Paris time from a device in New York', async ({ api, openWindow }) => {
  const customer = await api.createAccount('customer');
  const page = await openWindow(customer, { timezoneId: 'America/New_York' });
  const day = new Date(Date.now() + 3 * 24 * 60 * 60_000).toISOString().slice(0, 10);
  await openOrderForm(page, 'tour');
  await page.getByRole('radio', { name: 'Later' }).click();
  await page.getByLabel('Date and time').fill(`${day}T08:00`);

  await getButton(page, 'See the price').click();
  await getConfirmButton(page).click();

  await expect(page.getByTestId('tracking-scheduled')).toContainText(', 08:00');
  const [order] = (await api.get<OrderPage>(customer, '/orders')).items;
  expect(
    new Date(order!.scheduledAt!).toLocaleTimeString('en-GB', { timeZone: 'Europe/Paris' }),
  ).toBe('08:00:00');
});

test('shows a new price instead of confirming an expired quote', async ({ api, openWindow, t }) => {
  const customer = await api.createAccount('customer');
  const page = await openWindow(customer);
  const quoteResponse = page.waitForResponse(
    (response) => response.url().endsWith('/quotes') && response.request().method() === 'POST',
  );
  await requestRideQuote(page, t);
  await api.expireQuote((await (await quoteResponse).json()).id);

  await getConfirmButton(page).click();

  await expect(page.getByText(t('ordering:quote.renewed'))).toBeVisible();
  expect((await api.get<OrderPage>(customer, '/orders')).items).toEqual([]);
});

test('confirms the quote after a declined card has been replaced', async ({
  api,
  openWindow,
  t,
}) => {
  const customer = await api.createAccount('customer', { cardNumber: DECLINED_AUTHORIZATION_CARD });
  const page = await openWindow(customer);
  await requestRideQuote(page, t);
  await getConfirmButton(page).click();
  await expect(page.getByText('Update your card')).toBeVisible();

  await getButton(page, 'Use another card').click();
  await submitCardPage(page, t('profile:card.replace'), '5555555555554444');
  await expect(page.getByTestId('quote').getByText('Mastercard •••• 4444')).toBeVisible();
  await getConfirmButton(page).click();

  await expect(page.getByTestId('tracking-requested')).toBeVisible();
});

test('orders a past trip again with the same distance', async ({ orders, openWindow }) => {
  const { customer, order } = await orders.createOrder({ state: 'completed' });
  const page = await openWindow(customer, { path: `/orders/${order.id}` });

  await getButton(page, 'Order again').click();
  await getButton(page, 'See the price').click();

  const quote = page.getByTestId('quote');
  await expect(quote.getByText('3.2 km · 14 min · 1 passenger')).toBeVisible();
  await expect(quote.getByTestId('route-dropoff')).toContainText(DROPOFF.address);
});

test('shows the order of an unanswered confirmation before a second one', async ({
  api,
  openWindow,
  t,
}) => {
  const customer = await api.createAccount('customer');
  const page = await openWindow(customer);
  await dropConfirmationResponses(page);
  await requestRideQuote(page, t);
  await getConfirmButton(page).click();
  await expect(page.getByText(t('ordering:quote.unknownOutcome'))).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'See the price').click();
  await getButton(page, 'See that order').click();

  const { items } = await api.get<OrderPage>(customer, '/orders?scope=upcoming');
  await expect(page).toHaveURL(new RegExp(`${items[0]!.id}/tracking`));
});
