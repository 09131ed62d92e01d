import { API_URL, expect, test, PICKUP } from '../fixtures';
import { DESKTOP_VIEWPORT } from '../fixtures/windows';
import { getButton } from '../pages/account';
import {
  applyDiscountCode,
  chooseAddress,
  dropConfirmationResponses,
  fillContact,
  getConfirmButton,
  holdRequests,
  openOrderForm,
  requestRideQuote,
} from '../pages/ordering';

test('order forms', async ({ api, openWindow, t, captureScreen }) => {
  const page = await openWindow(await api.createAccount('customer'));
  const goBack = () => getButton(page, t('actions.back')).click();
  await openOrderForm(page, 'ride');
  await chooseAddress(page, t, 'dropoff', 'Eurexpo');
  await captureScreen(page, 'form-outside-area');
  await chooseAddress(page, t, 'dropoff');
  await getButton(page, t('ordering:fields.note')).click();
  await getButton(page, t('ordering:fields.discountCode')).click();
  await captureScreen(page, 'form-ride');

  for (const type of ['tour', 'delivery', 'pickup'] as const) {
    await goBack();
    await openOrderForm(page, type);
    await captureScreen(page, `form-${type}`);
  }
  await page.context().setOffline(true);
  await captureScreen(page, 'form-offline');
});

test('scheduled child escort', async ({ api, openWindow, t, captureScreen }) => {
  const page = await openWindow(await api.createAccount('customer'));
  await openOrderForm(page, 'child');
  await chooseAddress(page, t, 'dropoff');
  await page.getByRole('radio', { name: t('ordering:schedule.later') }).click();
  await page.getByLabel(t('ordering:fields.childName')).fill('Léa');
  await fillContact(page, t, 'Mme Garnier', '06 39 98');
  await getButton(page, t('ordering:form.submit')).click();
  await captureScreen(page, 'form-child-error');

  await fillContact(page, t, 'Mme Garnier', '04 65 71 01 01');
  await getButton(page, t('ordering:form.submit')).click();
  await expect(getConfirmButton(page)).toBeEnabled();
  await captureScreen(page, 'quote-scheduled');
});

test('quote', async ({ api, openWindow, t, captureScreen }) => {
  const customer = await api.createAccount('customer', { cardNumber: '4000000000009995' });
  const page = await openWindow(customer);
  await requestRideQuote(page, t);
  await expect(getConfirmButton(page)).toBeEnabled();
  await captureScreen(page, 'quote');

  await applyDiscountCode(page, t, 'NOEL');
  await expect(page.getByText(t('errors:codes.discount_unknown'))).toBeVisible();
  await captureScreen(page, 'quote-code-refused');
  await page.getByRole('button', { name: t('ordering:quote.changeCode') }).click();
  await captureScreen(page, 'quote-code-dialog');
  await getButton(page, t('actions.close')).click();

  await applyDiscountCode(page, t, 'BIENVENUE');
  await expect(getConfirmButton(page)).toContainText('88');
  await captureScreen(page, 'quote-discount');

  await getConfirmButton(page).click();
  await expect(page.getByText(t('ordering:quote.updateCard'))).toBeVisible();
  await captureScreen(page, 'quote-card-declined');
});

test('quote without a price', async ({ api, openWindow, t, captureScreen }) => {
  const page = await openWindow(await api.createAccount('customer'));
  const failRequests = await holdRequests(page, `${API_URL}/quotes`, 503, 'price_unavailable');
  await requestRideQuote(page, t);
  await captureScreen(page, 'quote-loading');

  failRequests();
  await expect(page.getByText(t('ordering:quote.unavailable'))).toBeVisible();
  await captureScreen(page, 'quote-unavailable');
});

test('unanswered confirmation', async ({ api, openWindow, t, captureScreen }) => {
  const page = await openWindow(await api.createAccount('customer'));
  await dropConfirmationResponses(page);
  await requestRideQuote(page, t);
  await getConfirmButton(page).click();
  await expect(page.getByText(t('ordering:quote.unknownOutcome'))).toBeVisible();
  await captureScreen(page, 'quote-unanswered');

  await getButton(page, t('actions.back')).click();
  await getButton(page, t('ordering:form.submit')).click();
  await expect(getButton(page, t('ordering:previousOrder.open'))).toBeVisible();
  await captureScreen(page, 'quote-previous-order');
});

test('ordering on a desktop', async ({ api, openWindow, t, captureScreen }) => {
  const page = await openWindow(await api.createAccount('customer'), {
    viewport: DESKTOP_VIEWPORT,
  });
  await expect(page.getByTestId('route-pickup')).toHaveText(PICKUP.address);
  await captureScreen(page, 'desktop-home');

  await requestRideQuote(page, t);
  await expect(getConfirmButton(page)).toBeEnabled();
  await captureScreen(page, 'desktop-quote');

  await getButton(page, t('actions.back')).click();
  await captureScreen(page, 'desktop-form');
});
