import { expect, type Locator, type Page } from '@playwright/test';

import { API_URL, DROPOFF, PICKUP, type Translate } from '../fixtures';
import type { Account, Api } from '../fixtures/api';
import type { Order } from '../fixtures/orders';
import { getButton } from './account';

export const TOMORROW = new Date(Date.now() + 24 * 60 * 60_000).toISOString();

export function getTrackingPath(order: Order): string {
  return `/orders/${order.id}/tracking`;
}

export function getConfirmButton(page: Page): Locator {
  return page.getByRole('button', { name: /^(Confirm order and pay|Confirmer et payer)/ });
}

/** Opens the form of `type` from Home, once the device's address has been prefilled. */
export async function openOrderForm(page: Page, type: Order['type']): Promise<Locator> {
  await expect(page.getByTestId('home').getByText(PICKUP.address).first()).toBeVisible();
  await page.getByTestId(`tile-${type}`).click();
  return page.getByTestId('order-form');
}

export async function chooseAddress(
  page: Page,
  t: Translate,
  field: 'pickup' | 'dropoff',
  address = DROPOFF.address,
): Promise<void> {
  const row = page.getByTestId('order-form').getByTestId(`route-${field}`);
  await row.getByRole('button').click();
  await page.getByRole('textbox', { name: t(`route.${field}`), exact: true }).fill(address);
  await page.getByRole('button', { name: address }).first().click();
  await expect(row).toContainText(address);
}

export async function requestRideQuote(page: Page, t: Translate): Promise<void> {
  await openOrderForm(page, 'ride');
  await chooseAddress(page, t, 'dropoff');
  await getButton(page, t('ordering:form.submit')).click();
}

export async function fillContact(page: Page, t: Translate, name: string, phone: string) {
  await page.getByLabel(t('ordering:fields.name'), { exact: true }).fill(name);
  await page.getByLabel(t('ordering:fields.phone'), { exact: true }).fill(phone);
}

/** Types `code` in the quote's dialog and submits it with the Enter key. */
export async function applyDiscountCode(page: Page, t: Translate, code: string): Promise<void> {
  const names = [t('ordering:quote.addCode'), t('ordering:quote.changeCode')];
  await page.getByRole('button', { name: new RegExp(names.join('|')) }).click();
  const input = page.getByRole('dialog').getByRole('textbox');
  await input.fill(code);
  await input.press('Enter');
}

/** Shares a link from the open share dialog and returns its path. */
export async function shareTrackingLink(page: Page, t: Translate): Promise<string> {
  await getButton(page, t('tracking:share.submit')).click();
  await expect(page.getByText(t('tracking:share.copied'))).toBeVisible();
  const message = await page.evaluate<string>('navigator.clipboard.readText()');
  return message.slice(message.indexOf('/track/'));
}

/** Creates a link with the hand-over code through the API and returns its path. */
export async function createLinkPath(api: Api, customer: Account, order: Order): Promise<string> {
  const { url } = await api.post<{ url: string }>(customer, `/orders/${order.id}/tracking-links`, {
    includesHandoverCode: true,
  });
  return new URL(url).pathname;
}

/** Holds the requests to `url`; the returned function answers them with the API error `code`. */
export async function holdRequests(page: Page, url: string, status: number, code: string) {
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(url, async (route) => {
    await released;
    await route.fulfill({ status, json: { code, message: '' } });
  });
  return releaseRequests;
}

/** Lets the server create each order, and withholds its response from the app. */
export async function dropConfirmationResponses(page: Page): Promise<void> {
  await page.route(`${API_URL}/orders`, async (route) => {
    await route.fetch();
    await route.abort();
  });
}
