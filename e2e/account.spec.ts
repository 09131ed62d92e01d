import type { Page } from '@playwright/test';

import { API_URL, expect, test } from './fixtures';
import { createEmail, fillSignUpForm, getButton, submitCardPage } from './pages/account';

const TILE_NAMES = ['Ride', 'Child', 'Delivery', 'Pickup', 'Tour'];

function getTile(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) }).last();
}

async function signInWithPassword(page: Page, email: string, password: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

test('acceptance 01: disables the tiles until a card is saved', async ({ api, openWindow, t }) => {
  const email = createEmail();
  const page = await openWindow(null);
  await getButton(page, 'Create an account').click();
  await fillSignUpForm(page, t, email);
  await getButton(page, 'Continue').click();
  await page.getByLabel('6-digit code').fill(await api.readCode(email));
  await getButton(page, 'Later').click();

  for (const name of TILE_NAMES) await expect(getTile(page, name)).toBeDisabled();

  await getButton(page, 'Add a card').click();
  await submitCardPage(page, 'Add a card', '4242 4242 4242 4242');

  for (const name of TILE_NAMES) await expect(getTile(page, name)).toBeEnabled();
});

test('keeps the saved card when its replacement is declined', async ({ api, openWindow }) => {
  const page = await openWindow(await api.createAccount('customer'), { path: '/card' });

  await submitCardPage(page, 'Replace the card', '4000 0000 0000 0002');

  await expect(page.getByText('Your bank declined this card')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Visa •••• 4242' })).toBeVisible();
});

test('stays signed in with a password across a reload', async ({ api, openWindow }) => {
  const customer = await api.createAccount('customer');
  const page = await openWindow(null, { path: '/sign-in' });
  await signInWithPassword(page, customer.email, customer.password);
  await expect(getTile(page, 'Ride')).toBeVisible();

  await page.reload();

  await expect(getTile(page, 'Ride')).toBeVisible();
});

test('signs in with an emailed code', async ({ api, openWindow }) => {
  const customer = await api.createAccount('customer');
  const page = await openWindow(null, { path: '/sign-in/code' });
  await page.getByRole('textbox', { name: 'Email' }).fill(customer.email);
  await getButton(page, 'Send the code').click();

  await page.getByLabel('6-digit code').fill(await api.readCode(customer.email));

  await expect(getTile(page, 'Ride')).toBeVisible();
});

test('resets a forgotten password with a code', async ({ api, openWindow }) => {
  const customer = await api.createAccount('customer');
  const page = await openWindow(null, { path: '/reset-password' });
  await page.getByRole('textbox', { name: 'Email' }).fill(customer.email);
  await getButton(page, 'Send the code').click();

  await page.getByLabel('6-digit code').fill(await api.readCode(customer.email));
  await page.getByLabel('New password').fill('a brand new password');
  await getButton(page, 'Save and sign in').click();

  await expect(getTile(page, 'Ride')).toBeVisible();
});

test('opens a linked screen after signing in', async ({ api, openWindow }) => {
  const customer = await api.createAccount('customer');
  const page = await openWindow(null, { path: '/profile' });
  await getButton(page, 'Sign in').click();

  await signInWithPassword(page, customer.email, customer.password);

  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
});

test('returns to sign-in when the session is revoked', async ({ api, openWindow }) => {
  const customer = await api.createAccount('customer');
  const page = await openWindow(customer, { path: '/profile' });
  await expect(page.getByText(customer.email)).toBeVisible();

  await api.post(customer, '/auth/logout', {});

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('restores the order form after a 401 and a new sign-in', async ({ api, openWindow, t }) => {
  const customer = await api.createAccount('customer');
  const page = await openWindow(customer, { path: '/order' });
  const noteInput = page.getByRole('textbox', { name: t('ordering:fields.noteLabel') });
  await getButton(page, 'Note').click();
  await noteInput.fill('Ring twice');

  await api.post(customer, '/auth/logout', {});
  await signInWithPassword(page, customer.email, customer.password);

  await expect(noteInput).toHaveValue('Ring twice');
});

test('leaves nothing of a customer on the device after sign-out', async ({
  orders,
  openWindow,
}) => {
  const { customer, order } = await orders.createOrder({ state: 'completed' });
  const page = await openWindow(customer, { path: '/orders' });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(order.id);
  await page.goto('/profile');

  await getButton(page, 'Sign out').click();

  const personalData = [order.id, order.pickup.address, customer.email, customer.accessToken];
  for (const text of personalData) await expect.poll(readStorage).not.toContain(text);
});

test('shows an edited phone number on the profile', async ({ api, openWindow }) => {
  const page = await openWindow(await api.createAccount('customer'), { path: '/profile' });
  await page.getByRole('button', { name: 'Name and phone' }).click();

  await page.getByRole('textbox', { name: 'Phone' }).fill('+33 (0)6 11 22 33 44');
  await getButton(page, 'Save').click();

  await expect(page.getByText('06 11 22 33 44')).toBeVisible();
});

test('downloads the export of my data', async ({ api, openWindow }) => {
  const page = await openWindow(await api.createAccount('customer'), { path: '/profile' });
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export my data' }).click();

  expect((await download).suggestedFilename()).toBe('cabriole-my-data.json');
});

test('deletes the account', async ({ api, openWindow }) => {
  const page = await openWindow(await api.createAccount('customer'), { path: '/profile/delete' });

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete permanently').click();

  await expect(getButton(page, 'Create an account')).toBeVisible();
});

test('shows the Offline banner while the network is down', async ({ openWindow }) => {
  const page = await openWindow(null, { path: '/sign-in' });
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByTestId('connectivity-banner')).toContainText('Offline');

  await page.context().setOffline(false);
  await expect(page.getByTestId('connectivity-banner')).toBeHidden();
});

test('shows on sign-in that the server is unreachable', async ({ openWindow }) => {
  const page = await openWindow(null, {
    path: '/sign-in',
    preparePage: (newPage) => newPage.route(`${API_URL}/**`, (route) => route.abort()),
  });

  await expect(page.getByTestId('connectivity-banner')).toContainText('Server unreachable');
});
