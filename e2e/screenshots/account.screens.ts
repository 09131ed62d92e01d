import { API_URL, expect, test } from '../fixtures';
import { DESKTOP_VIEWPORT } from '../fixtures/windows';
import { createEmail, fillSignUpForm, getButton, submitCardPage } from '../pages/account';

test('sign-up', async ({ api, openWindow, t, captureScreen }) => {
  const page = await openWindow(null);
  await expect(getButton(page, t('auth:welcome.signUp'))).toBeVisible();
  await captureScreen(page, 'welcome');

  await getButton(page, t('auth:welcome.signUp')).click();
  await getButton(page, t('auth:signUp.submit')).click();
  await captureScreen(page, 'sign-up-errors');

  const email = createEmail();
  await fillSignUpForm(page, t, email);
  await captureScreen(page, 'sign-up');

  await getButton(page, t('auth:signUp.submit')).click();
  await page.getByLabel(t('auth:code.label')).fill('204');
  await captureScreen(page, 'code');

  await page.getByLabel(t('auth:code.label')).fill(await api.readCode(email));
  await expect(getButton(page, t('actions.later'))).toBeVisible();
  await captureScreen(page, 'card-empty');
});

test('sign-in', async ({ openWindow, t, captureScreen }) => {
  const page = await openWindow(null, { path: `/sign-in?email=${createEmail()}` });
  await page.getByLabel(t('auth:fields.password'), { exact: true }).fill('incorrect password');
  await page.keyboard.press('Enter');
  await expect(page.getByText(t('errors:codes.invalid_credentials'))).toBeVisible();
  await captureScreen(page, 'sign-in-refused');

  await getButton(page, t('auth:signIn.forgotPassword')).click();
  await captureScreen(page, 'reset-password-email');

  await getButton(page, t('auth:code.request')).click();
  await expect(page.getByLabel(t('auth:code.label'))).toBeVisible();
  await captureScreen(page, 'reset-password-code');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/sign-in/code');
  await expect(page.getByTestId('connectivity-banner')).toBeVisible();
  await captureScreen(page, 'code-sign-in-unreachable');
});

test('desktop', async ({ openWindow, t, captureScreen }) => {
  const page = await openWindow(null, { viewport: DESKTOP_VIEWPORT });
  await expect(getButton(page, t('auth:welcome.signIn'))).toBeVisible();
  await captureScreen(page, 'desktop-welcome');

  await getButton(page, t('auth:welcome.signIn')).click();
  await captureScreen(page, 'desktop-sign-in');

  await page.goto('/invitation');
  await expect(getButton(page, t('auth:code.request'))).toBeVisible();
  await captureScreen(page, 'desktop-invitation');
});

test('profile', async ({ api, openWindow, t, captureScreen }) => {
  const page = await openWindow(await api.createAccount('customer'), { path: '/profile' });
  await expect(page.getByTestId('profile-screen')).toBeVisible();
  await captureScreen(page, 'profile');

  await getButton(page, t('profile:password.title')).click();
  await captureScreen(page, 'change-password');
  await getButton(page, t('actions.close')).click();

  await page.getByRole('button', { name: t('profile:details.title') }).click();
  await captureScreen(page, 'edit-profile');
  await getButton(page, t('actions.back')).click();

  await page.getByRole('button', { name: t('profile:card.title') }).click();
  await submitCardPage(page, t('profile:card.replace'), '4000 0000 0000 0002');
  await expect(page.getByText(t('errors:codes.card_declined'))).toBeVisible();
  await captureScreen(page, 'card-declined');
});

test('deletion', async ({ orders, openWindow, t, captureScreen }) => {
  const { customer } = await orders.createOrder({ state: 'requested' });
  const page = await openWindow(customer, { path: '/profile/delete' });
  await getButton(page, t('profile:deletion.title')).click();
  await captureScreen(page, 'delete-account-confirmation');

  await getButton(page, t('profile:deletion.confirm')).click();
  await expect(page.getByText(t('profile:deletion.blocked'))).toBeVisible();
  await captureScreen(page, 'delete-account-blocked');
});
