import type { Locator, Page } from '@playwright/test';

import type { Translate } from '../fixtures';
import type { Point } from '../fixtures/places';
import { getButton } from './account';

export function getRow(page: Page, text: string): Locator {
  return page.getByRole('row').filter({ hasText: text });
}

/** Returns the topmost dialog, which is the confirmation when one is open. */
export function getDialog(page: Page): Locator {
  return page.getByRole('dialog').last();
}

export function pressDialogButton(page: Page, name: string): Promise<void> {
  return getDialog(page).getByRole('button', { name, exact: true }).click();
}

export async function fillDialog(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getDialog(page).getByLabel(label, { exact: true }).fill(text);
  }
}

/** Returns a closed GeoJSON ring: a square whose sides are `margin` degrees from `center`. */
export function buildSquareRing({ lat, lon }: Point, margin: number): number[][] {
  return [
    [lon - margin, lat - margin],
    [lon + margin, lat - margin],
    [lon + margin, lat + margin],
    [lon - margin, lat + margin],
    [lon - margin, lat - margin],
  ];
}

export function buildPolygon(ring: number[][]) {
  return { type: 'Polygon', coordinates: [ring] };
}

/** A string `geojson` is uploaded as it is. */
export async function importZoneFile(
  page: Page,
  t: Translate,
  geojson: object | string,
): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, t('admin:zone.choose')).click();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'zone.geojson',
    mimeType: 'application/geo+json',
    buffer: Buffer.from(typeof geojson === 'string' ? geojson : JSON.stringify(geojson)),
  });
}
