import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { DROPOFF, expect, PICKUP, test as baseTest } from './fixtures';
import { createEmail, getButton } from './pages/account';
import {
  buildPolygon,
  buildSquareRing,
  fillDialog,
  getDialog,
  getRow,
  importZoneFile,
  pressDialogButton,
} from './pages/admin';
import { waitForFocusTrap } from './pages/console';

interface Quote {
  totalCents: number;
  discountRefusal: string | null;
}

interface AdminFixtures {
  openAdminPage: (path: string) => Promise<Page>;
  /** Quotes a ride as a new customer; `trip` replaces the default addresses in Lyon. */
  createQuote: (trip: object) => Promise<Quote>;
}

const test = baseTest.extend<AdminFixtures>({
  openAdminPage: ({ api, openWindow }, use) =>
    use(async (path) => openWindow(await api.createAccount('admin'), { path })),
  createQuote: async ({ api }, use) => {
    const customer = await api.createAccount('customer');
    const ride = { type: 'ride', passengers: 1, pickup: PICKUP, dropoff: DROPOFF };
    await use((trip) => api.post(customer, '/quotes', { ...ride, ...trip }));
  },
});

test.describe('staff', () => {
  test('an invited driver sets a password and signs in', async ({
    api,
    openAdminPage,
    openWindow,
    t,
  }) => {
    const email = createEmail();
    const page = await openAdminPage('/support/drivers');
    await getButton(page, 'Invite a driver').click();
    await fillDialog(page, {
      'First name': 'Maëlle',
      'Last name': 'Le Goff',
      Email: email,
      Phone: '06.12.34.00.21',
      Vehicle: 'Cyclo 21',
    });
    await getDialog(page).getByLabel('City').selectOption({ label: 'Lyon' });
    await getDialog(page).getByLabel('Language of emails').selectOption({ label: 'English' });
    await pressDialogButton(page, 'Send the invitation');
    await expect(getRow(page, email)).toContainText('Invited');

    await api.waitForMail(email, ({ text }) => text.includes('/invitation'));
    const driverPage = await openWindow(null, { path: `/invitation?email=${email}` });
    await getButton(driverPage, t('auth:code.request')).click();
    await driverPage.getByLabel(t('auth:code.label')).fill(await api.readCode(email));
    await driverPage.getByLabel(t('auth:fields.newPassword')).fill('correct horse battery');
    await getButton(driverPage, t('auth:resetPassword.submit')).click();
    await expect(getButton(driverPage, t('driver:duty.start'))).toBeVisible();

    await page.reload();
    await expect(getRow(page, email)).toContainText('Active');
  });

  test('an operator is invited by keyboard, then invited again', async ({ api, openAdminPage }) => {
    const email = createEmail();
    const page = await openAdminPage('/admin/operators');
    await getButton(page, 'Invite an operator').press('Enter');
    await expect(getDialog(page).getByLabel('First name')).toBeFocused();
    await waitForFocusTrap(page);
    for (const text of ['Lina', 'Faure', email]) {
      await page.keyboard.type(text);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.type('0612340022');
    await page.keyboard.press('Enter');

    await getRow(page, email).getByRole('button').press('Enter');
    await pressDialogButton(page, 'Resend the invitation');
    await expect.poll(() => api.listMail(email)).toHaveLength(2);
    await page.keyboard.press('Escape');
    await expect(getRow(page, email).getByRole('button')).toBeFocused();
  });

  test('a driver is edited, suspended and reinstated', async ({ api, openAdminPage }) => {
    const { email, password } = await api.createAccount('driver');
    const signIn = () => api.post(null, '/auth/login', { email, password });
    const page = await openAdminPage('/support/drivers?view=accounts');
    await page.getByRole('searchbox').fill(email);
    await getRow(page, email).getByRole('button').click();
    await fillDialog(page, { Vehicle: 'Cyclo 99' });
    await getDialog(page).getByLabel('City').selectOption({ label: 'Nice' });
    await pressDialogButton(page, 'Save');
    await expect(getRow(page, email)).toContainText('Cyclo 99Nice');

    await getRow(page, email).getByRole('button').click();
    await pressDialogButton(page, 'Suspend');
    await expect(getDialog(page)).toContainText('They lose access at once.');
    await pressDialogButton(page, 'Suspend');
    await expect(getButton(page, 'Reinstate')).toBeVisible();
    await expect(signIn()).rejects.toThrow('account_suspended');

    await pressDialogButton(page, 'Reinstate');
    await expect(getButton(page, 'Suspend')).toBeVisible();
    await expect(signIn()).resolves.toHaveProperty('accessToken');
  });

  test('an operator is promoted to administrator', async ({ api, openAdminPage }) => {
    const { email } = await api.createAccount('support');
    const page = await openAdminPage('/admin/operators');
    await page.getByRole('searchbox').fill(email);
    await getRow(page, email).getByRole('button').click();
    await getDialog(page).getByLabel('Role').selectOption({ label: 'Administrator' });
    await pressDialogButton(page, 'Save');

    await expect(getRow(page, email)).toContainText('Administrator');
  });

  test('an operator opens an order from the fleet, and has no administration', async ({
    orders,
    openWindow,
  }) => {
    const { order, driver, support } = await orders.createOrder({ state: 'driver_en_route' });
    const page = await openWindow(support, { path: '/support/drivers' });
    await page.getByRole('searchbox').fill(driver.phone);
    await expect(page.getByTestId(`row-${driver.id}`)).toContainText('On an order');
    await expect(page.getByText(/Invite a driver|Cities and tariffs/)).toHaveCount(0);

    await page.getByTestId(`row-${driver.id}`).getByRole('link').click();

    await expect(page).toHaveURL(new RegExp(`/support/orders/${order.id}`));
  });
});

test.describe('cities', () => {
  test('a paused city refuses quotes until it is activated', async ({
    api,
    openAdminPage,
    createQuote,
  }) => {
    const { id, pickup, dropoff } = await api.leaseCity();
    const page = await openAdminPage(`/admin/cities/${id}`);

    await getButton(page, 'Pause').click();
    await pressDialogButton(page, 'Pause');
    await expect(getButton(page, 'Activate')).toBeVisible();
    await expect(createQuote({ pickup, dropoff })).rejects.toThrow('outside_service_area');

    await getButton(page, 'Activate').click();
    await expect(getButton(page, 'Pause')).toBeVisible();
    await expect(createQuote({ pickup, dropoff })).resolves.toHaveProperty('totalCents');
  });

  test('a changed tariff changes the next quote', async ({ api, openAdminPage, createQuote }) => {
    const { name, pickup, dropoff } = await api.leaseCity();
    const page = await openAdminPage('/admin/cities');
    await page.getByRole('searchbox').fill(name);
    await getButton(page, name).click();

    await getButton(page, 'Edit the Ride tariff').click();
    await fillDialog(page, {
      'Base fare': '12,50',
      'Minimum fare': '0',
      'Per kilometre': '0',
      'Per minute': '0',
      'Booking fee': '1.50',
    });
    await page.keyboard.press('Enter');

    await expect(page.getByTestId('tariff-ride')).toContainText('€12.50');
    expect((await createQuote({ pickup, dropoff })).totalCents).toBe(1400);
  });

  test('a replaced zone changes which addresses are served', async ({
    api,
    openAdminPage,
    createQuote,
    t,
  }) => {
    const { id, name, pickup } = await api.leaseCity();
    const trip = { pickup, dropoff: { ...pickup, lat: pickup.lat + 0.09, address: 'Nord' } };
    await expect(createQuote(trip)).rejects.toThrow('outside_service_area');
    const page = await openAdminPage(`/admin/cities/${id}`);
    const geometry = buildPolygon(buildSquareRing(pickup, 0.1));

    await importZoneFile(page, t, {
      type: 'FeatureCollection',
      features: [{ type: 'Feature', properties: {}, geometry }],
    });
    await expect(getDialog(page).getByTestId('map')).toHaveCount(2);
    await expect(createQuote(trip)).rejects.toThrow('outside_service_area');
    await pressDialogButton(page, 'Replace the zone');

    await expect(page.getByText(`The zone of ${name} is replaced`)).toBeVisible();
    await expect(createQuote(trip)).resolves.toHaveProperty('totalCents');
  });

  test('a refused zone file is explained by its cause', async ({ api, openAdminPage, t }) => {
    const { id, pickup } = await api.leaseCity();
    const page = await openAdminPage(`/admin/cities/${id}`);
    const ring = buildSquareRing(pickup, 0.02);
    const filesByCode = {
      zone_swapped: buildPolygon(ring.map((position) => position.toReversed())),
      zone_projected: buildPolygon(buildSquareRing({ lon: 842_000, lat: 6_519_000 }, 2000)),
      zone_self_crossing: buildPolygon([0, 2, 1, 3, 0].map((index) => ring[index]!)),
      zone_empty: { type: 'FeatureCollection', features: [] },
    };

    for (const [code, geojson] of Object.entries(filesByCode)) {
      await importZoneFile(page, t, geojson);
      await expect(page.getByText(t(`errors:codes.${code}`))).toBeVisible();
    }
  });
});

test('a discount code is created, used, edited and ended', async ({
  orders,
  openAdminPage,
  createQuote,
}) => {
  const discountCode = `ETE-${randomUUID().slice(0, 8).toUpperCase()}`;
  const page = await openAdminPage('/admin/discount-codes');
  await getButton(page, 'Create a code').first().click();
  await fillDialog(page, { Code: discountCode.toLowerCase(), Discount: '20', 'Maximum uses': '5' });
  await pressDialogButton(page, 'Create the code');
  await expect(getRow(page, discountCode)).toContainText('0 of 5');

  const { order } = await orders.createOrder({ quote: { discountCode } });
  expect(order.totalCents).toBe(888);
  await page.reload();
  await expect(getRow(page, discountCode)).toContainText('1 of 5');

  await getButton(page, `Edit ${discountCode}`).click();
  await page.getByRole('radio', { name: 'Amount' }).click();
  await fillDialog(page, { Discount: '1,50', 'End (Paris time)': '2099-06-30T23:00' });
  await pressDialogButton(page, 'Save');
  await expect(getRow(page, discountCode)).toContainText('30 Jun 2099');
  expect((await createQuote({ discountCode })).totalCents).toBe(960);

  await getButton(page, `End ${discountCode}`).click();
  await pressDialogButton(page, 'End the code');
  await expect(getRow(page, discountCode)).toContainText('Ended');
  await expect
    .poll(async () => (await createQuote({ discountCode })).discountRefusal)
    .toBe('discount_expired');
});

test('a charged order appears in the activity and in the receipts file', async ({
  api,
  orders,
  openAdminPage,
}) => {
  const city = await api.leaseCity();
  const customer = await api.createAccount('customer', { lastName: `Lefèvre ${randomUUID()}` });
  await orders.waitForCharge(await orders.createOrder({ state: 'completed', city, customer }));
  const page = await openAdminPage('/admin/activity');

  await page.getByLabel('City', { exact: true }).selectOption({ label: city.name });
  await expect(page.getByRole('table', { name: 'By city' }).getByRole('row')).toHaveCount(2);
  await expect(page.getByRole('img', { name: /^Revenue by day\. Highest: €[1-9]/ })).toBeVisible();

  await page.getByRole('radio', { name: /^7\sdays$/ }).click();
  await page.getByRole('radio', { name: 'Table' }).click();
  await expect(page.getByRole('table', { name: 'By day' }).getByRole('row')).toHaveCount(8);

  await getButton(page, 'Export receipts').click();
  const downloadPromise = page.waitForEvent('download');
  await pressDialogButton(page, 'Download the CSV');
  const csv = await readFile(await (await downloadPromise).path(), 'utf8');
  // French Excel needs the byte order mark to read UTF-8, and semicolons between columns.
  expect(csv).toMatch(/^\uFEFF[^\n]+;/);
  expect(csv).toContain(customer.lastName);
});
