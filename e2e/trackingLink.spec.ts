import { expect, test } from './fixtures';
import { getButton } from './pages/account';
import { createLinkPath, getTrackingPath, shareTrackingLink } from './pages/ordering';

const ENDED_TITLE = 'This link is no longer active';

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
