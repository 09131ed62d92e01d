import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { Translate } from '../fixtures';

export function createEmail(): string {
  return `camille.${randomUUID().slice(0, 8)}@example.com`;
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function fillSignUpForm(page: Page, t: Translate, email: string): Promise<void> {
  const values = {
    firstName: 'Camille',
    lastName: 'Roux',
    phone: '06.12.34.56.78',
    email,
    password: 'correct horse battery',
  };
  for (const [name, value] of Object.entries(values)) {
    await page.getByLabel(t(`auth:fields.${name}`), { exact: true }).fill(value);
  }
}

/** Opens the hosted card page with the button `buttonName` and submits `cardNumber` on it. */
export async function submitCardPage(
  page: Page,
  buttonName: string,
  cardNumber: string,
): Promise<void> {
  const popupPromise = page.waitForEvent('popup');
  await page.getByTestId('card-screen').getByRole('button', { name: buttonName }).click();
  const popup = await popupPromise;
  await popup.locator('input[name=number]').fill(cardNumber);
  await popup.getByRole('button', { name: /Save card|Enregistrer la carte/ }).click();
}
