import type { Page } from '@playwright/test';

import { expect, getNearbyPoint, PICKUP, test } from './fixtures';
import { getButton } from './pages/account';
import { DriverPage } from './pages/driver';
import {
  chooseAddress,
  createLinkPath,
  fillContact,
  getConfirmButton,
  getTrackingPath,
  openOrderForm,
  shareTrackingLink,
} from './pages/ordering';

const ENDED_TITLE = 'This link is no longer active';

test('escorts a child with the parent, the driver and a signed-out meet contact', async ({
  api,
  orders,
  openWindow,
  t,
}) => {
  test.slow();
  const parent = await api.createAccount('customer');
  const driver = await api.createAccount('driver');
  const support = await api.createAccount('support');
  const parentPage = await openWindow(parent);
  const readCode = async (page: Page, testId: string) =>
    (await page.getByTestId(testId).textContent())!;

  await test.step('the parent orders', async () => {
    await openOrderForm(parentPage, 'child');
    await chooseAddress(parentPage, t, 'dropoff');
    await parentPage.getByLabel('First name').fill('Léa');
    await fillContact(parentPage, t, 'Anne Garnier', '04 65 71 01 01');
    await getButton(parentPage, 'See the price').click();
    await getConfirmButton(parentPage).click();
    await expect(parentPage.getByTestId('tracking-requested')).toBeVisible();
  });

  const contactPage = await test.step('the parent shares the link with its code', async () => {
    await getButton(parentPage, 'Share tracking').click();
    await parentPage.getByRole('switch', { name: 'Include the hand-over code' }).click();
    const path = await shareTrackingLink(parentPage, t);
    await getButton(parentPage, 'Close').click();
    return openWindow(null, { path });
  });

  const driverApp = await test.step('the driver collects the child', async () => {
    const { items } = await api.get<{ items: { id: string }[] }>(parent, '/orders');
    await orders.startDuty(driver);
    await api.post(support, `/support/orders/${items[0]!.id}/assign`, { driverId: driver.id });
    const app = new DriverPage(await openWindow(driver, { position: getNearbyPoint(PICKUP) }), t);
    await app.acceptOrder();
    await app.markArrived();
    await expect(parentPage.getByTestId('tracking-arrived')).toBeVisible();
    await app.pressStep('in_progress');
    await app.enterCode('pickup', await readCode(parentPage, 'pickup-code'));
    return app;
  });

  await test.step('the meet contact follows without any private detail', async () => {
    const linkPage = contactPage.getByTestId('tracking-link');
    await expect(linkPage).toContainText('The child is on the way');
    await expect(linkPage).toContainText(driver.firstName);
    await expect(contactPage.getByTestId('vehicle-marker')).toBeVisible();
    await expect(linkPage).not.toContainText(/Léa|Garnier|€|Your code|\d\d \d\d \d\d/);
  });

  await test.step('the meet contact’s code completes the order', async () => {
    await driverApp.pressStep('completed');
    await driverApp.enterCode('handover', await readCode(contactPage, 'handover-code'));
    await expect(parentPage.getByRole('heading', { name: 'Léa has arrived' })).toBeVisible();
    await expect(parentPage.getByText('The driver checked the hand-over code.')).toBeVisible();
    await expect(contactPage.getByRole('heading', { name: 'The child has arrived' })).toBeVisible();
    await api.waitForMail(parent.email, ({ subject }) =>
      subject.includes('Your child has arrived'),
    );
  });
});

test('ends a link when the customer revokes it', async ({ orders, openWindow, t }) => {
  const { customer, order } = await orders.createOrder({ type: 'delivery', state: 'in_progress' });
  const customerPage = await openWindow(customer, { path: getTrackingPath(order) });
  await getButton(customerPage, 'Share tracking').click();
  const linkPage = await openWindow(null, { path: await shareTrackingLink(customerPage, t) });
  await expect(linkPage.getByRole('heading', { name: 'Parcel on the way' })).toBeVisible();

  await getButton(customerPage, 'Turn off').click();

  await expect(linkPage.getByText(ENDED_TITLE)).toBeVisible();
  await expect(linkPage.getByTestId('vehicle-marker')).toBeHidden();
});

test('ends a link an hour after completion', async ({ api, orders, openWindow }) => {
  const { customer, order } = await orders.createOrder({ state: 'completed' });
  const page = await openWindow(null, { path: await createLinkPath(api, customer, order) });
  await expect(page.getByRole('heading', { name: 'Ride completed' })).toBeVisible();

  await api.backdateOrder(order.id, 'completion');

  await expect(page.getByText(ENDED_TITLE)).toBeVisible();
});

test('ends a link when the order is cancelled', async ({ api, orders, openWindow }) => {
  const scenario = await orders.createOrder({ state: 'driver_en_route' });
  const page = await openWindow(null, {
    path: await createLinkPath(api, scenario.customer, scenario.order),
  });
  await expect(page.getByTestId('vehicle-marker')).toBeVisible();

  await orders.advanceOrder(scenario, 'cancelled');

  await expect(page.getByText(ENDED_TITLE)).toBeVisible();
});
