import { EventEmitter, once } from 'node:events';

import type { Page } from '@playwright/test';

import type { StaffCity } from '@/api/generated';
import { EMPTY_FIGURES } from '@/screens/Support/Admin/testing/builders';

import { API_URL, expect, PICKUP, test as baseTest } from '../fixtures';
import { getButton } from '../pages/account';
import {
  buildPolygon,
  buildSquareRing,
  getDialog,
  importZoneFile,
  pressDialogButton,
} from '../pages/admin';
import { buildDiscountPage, buildFleet, buildMonthActivity, buildStaffPage } from './adminData';

const EMPTY_PAGE = { items: [], nextCursor: null };

const queriesByPage = {
  drivers: { path: '/support/drivers', apiPath: '/support/drivers' },
  operators: { path: '/admin/operators', apiPath: '/admin/staff' },
  cities: { path: '/admin/cities', apiPath: '/support/cities' },
  discounts: { path: '/admin/discount-codes', apiPath: '/admin/discount-codes' },
  activity: { path: '/admin/activity', apiPath: '/admin/activity' },
};

interface AdminFixtures {
  cities: StaffCity[];
  lyon: StaffCity;
  /** Opens `path` as an administrator; the API paths of `bodiesByPath` answer with those bodies. */
  openAdminPage: (path: string, bodiesByPath?: Record<string, object>) => Promise<Page>;
}

const test = baseTest.extend<AdminFixtures>({
  cities: async ({ api }, use) => use(await api.get(null, '/cities')),
  lyon: ({ cities }, use) => use(cities.find(({ name }) => name === 'Lyon')!),
  openAdminPage: ({ api, openWindow }, use) =>
    use(async (path, bodiesByPath = {}) =>
      openWindow(await api.createAccount('admin'), {
        path,
        preparePage: async (page) => {
          for (const [apiPath, json] of Object.entries(bodiesByPath)) {
            await page.route(`${API_URL}${apiPath}*`, (route) => route.fulfill({ json }));
          }
        },
      }),
    ),
});

async function waitForMaps(page: Page, mapCount: number): Promise<void> {
  await expect(page.locator('[data-testid=map][data-idle=true]')).toHaveCount(mapCount);
}

test('drivers', async ({ openAdminPage, cities, lyon, t, captureScreen }) => {
  const page = await openAdminPage('/support/drivers', {
    '/support/drivers': buildFleet(cities),
    '/admin/staff': buildStaffPage(lyon),
  });
  await expect(page.getByText('Karim Benali')).toBeVisible();
  await captureScreen(page, 'drivers-fleet');

  await page.getByRole('radio', { name: t('admin:fleet.accounts') }).click();
  await expect(page.getByText('karim@example.com')).toBeVisible();
  await captureScreen(page, 'drivers-accounts');

  await getButton(page, t('admin:staff.manageMember', { name: 'Karim Benali' })).click();
  await captureScreen(page, 'driver-edit');
  await pressDialogButton(page, t('actions.close'));

  await getButton(page, t('admin:staff.inviteDriver')).click();
  await pressDialogButton(page, t('admin:staff.sendInvitation'));
  await captureScreen(page, 'driver-invitation-errors');
});

test('operators', async ({ openAdminPage, t, captureScreen }) => {
  const page = await openAdminPage('/admin/operators', { '/admin/staff': buildStaffPage() });
  await expect(page.getByText('Karim Benali')).toBeVisible();
  await captureScreen(page, 'operators');

  await getButton(page, t('admin:staff.manageMember', { name: 'Yanis Cohen' })).click();
  await captureScreen(page, 'operator-suspended');
});

test('cities', async ({ openAdminPage, lyon, t, captureScreen }) => {
  const page = await openAdminPage(`/admin/cities/${lyon.id}`);
  await expect(page.getByTestId('tariff-ride')).toBeVisible();
  await waitForMaps(page, 1);
  await captureScreen(page, 'cities');

  await page.getByTestId('tariff-ride').getByRole('button').click();
  await captureScreen(page, 'tariff');
  await pressDialogButton(page, t('actions.close'));

  const ring = buildSquareRing(PICKUP, 0.035);
  await importZoneFile(page, t, buildPolygon(ring.map((position) => position.toReversed())));
  await expect(page.getByText(t('errors:codes.zone_swapped'))).toBeVisible();
  await captureScreen(page, 'zone-refused');

  await importZoneFile(page, t, buildPolygon(ring));
  await waitForMaps(page, 3);
  await captureScreen(page, 'zone-preview');
});

test('paused city', async ({ openAdminPage, cities, lyon, t, captureScreen }) => {
  const page = await openAdminPage(`/admin/cities/${lyon.id}`, {
    '/support/cities': cities.map((city) => ({ ...city, active: city.id !== lyon.id })),
  });
  await expect(page.getByText(t('admin:cities.pausedNotice'))).toBeVisible();
  await waitForMaps(page, 1);
  await captureScreen(page, 'city-paused');
});

test('discount codes', async ({ openAdminPage, t, captureScreen }) => {
  const page = await openAdminPage('/admin/discount-codes', {
    '/admin/discount-codes': buildDiscountPage(),
  });
  await expect(page.getByText('BIENVENUE')).toBeVisible();
  await captureScreen(page, 'discounts');

  await getButton(page, t('admin:discounts.editCode', { code: 'COLIS-2' })).click();
  await captureScreen(page, 'discount-edit');
});

test('activity', async ({ openAdminPage, cities, t, captureScreen }) => {
  const page = await openAdminPage('/admin/activity', {
    '/admin/activity': buildMonthActivity(cities),
  });
  await expect(page.getByTestId('metric-orders')).toBeVisible();
  await captureScreen(page, 'activity');

  await page.getByTestId('metric-orders').getByRole('img').hover();
  await captureScreen(page, 'activity-day');

  await page.getByRole('table').scrollIntoViewIfNeeded();
  await captureScreen(page, 'activity-cities');

  await page.getByRole('radio', { name: t('admin:activity.table') }).click();
  await captureScreen(page, 'activity-table');

  await getButton(page, t('admin:receipts.export')).click();
  await expect(getDialog(page)).toBeVisible();
  await captureScreen(page, 'receipts-export');
});

test('empty states', async ({ openAdminPage, t, captureScreen }) => {
  const page = await openAdminPage('/support/drivers', {
    '/support/drivers': [],
    '/admin/discount-codes': EMPTY_PAGE,
    '/admin/activity': { total: EMPTY_FIGURES, days: [], cities: [] },
  });
  const sectionsByPage = { drivers: 'fleet', discounts: 'discounts', activity: 'activity' };
  for (const name of ['drivers', 'discounts', 'activity'] as const) {
    await page.getByRole('link', { name: t(`admin:pages.${name}`) }).click();
    await expect(page.getByText(t(`admin:${sectionsByPage[name]}.emptyTitle`))).toBeVisible();
    await captureScreen(page, `${name}-empty`);
  }
});

for (const [name, { path, apiPath }] of Object.entries(queriesByPage)) {
  test(`${name}: loading and error`, async ({ api, openWindow, t, captureScreen }) => {
    const failure = new EventEmitter();
    const failurePromise = once(failure, 'fail');
    const page = await openWindow(await api.createAccount('admin'), {
      path,
      preparePage: (preparedPage) =>
        preparedPage.route(`${API_URL}${apiPath}*`, async (route) => {
          await failurePromise;
          await route.fulfill({ status: 500, json: { code: 'internal_error' } });
        }),
    });
    await expect(page.getByRole('main').getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    failure.emit('fail');
    await expect(page.getByText(t('errorTitle'))).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}

test('offline', async ({ openAdminPage, t, captureScreen }) => {
  const page = await openAdminPage('/admin/operators');
  await expect(page.getByRole('table')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('link', { name: t('admin:pages.discounts') }).click();
  await expect(page.getByText(t('errorTitle'))).toBeVisible();
  await captureScreen(page, 'discounts-offline');
});
