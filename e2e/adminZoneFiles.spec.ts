import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, PICKUP, test as baseTest } from './fixtures';
import { getButton } from './pages/account';
import { buildPolygon, buildSquareRing, getDialog, importZoneFile } from './pages/admin';

const ring = buildSquareRing(PICKUP, 0.02);
const EXPECTED_AREA = '13.8 km²';

/** geojson.io indents, sorts a geometry's keys, numbers its features, and keeps stray markers. */
function formatGeojsonIoFile(): string {
  const features = [
    {
      type: 'Feature',
      properties: { fill: '#555555' },
      geometry: { coordinates: [ring], type: 'Polygon' },
      id: 0,
    },
    {
      type: 'Feature',
      properties: {},
      geometry: { coordinates: [PICKUP.lon, PICKUP.lat], type: 'Point' },
      id: 1,
    },
  ];
  return JSON.stringify({ type: 'FeatureCollection', features }, null, 2);
}

/** QGIS writes a layer name, a `crs` member, 15 decimals and, on Windows, CRLF line ends. */
function formatQgisFile(crs: string, positions: number[][]): string {
  const coordinates = positions.map(
    (position) => `[ ${position.map((value) => value.toFixed(15)).join(', ')} ]`,
  );
  return [
    '{',
    '"type": "FeatureCollection",',
    '"name": "zone_été",',
    `"crs": { "type": "name", "properties": { "name": "urn:ogc:def:crs:${crs}" } },`,
    '"features": [',
    `{ "type": "Feature", "properties": { "fid": 1, "nom": null }, "geometry": { "type": "MultiPolygon", "coordinates": [ [ [ ${coordinates.join(', ')} ] ] ] } }`,
    ']',
    '}',
    '',
  ].join('\r\n');
}

const test = baseTest.extend<{ lyonPage: Page }>({
  lyonPage: async ({ api, openWindow }, use) => {
    const page = await openWindow(await api.createAccount('admin'), { path: '/admin/cities' });
    await getButton(page, 'Lyon').click();
    await use(page);
  },
});

const filesBySource = {
  'geojson.io': formatGeojsonIoFile(),
  QGIS: formatQgisFile('OGC:1.3:CRS84', ring),
  'QGIS, clockwise and with altitudes': formatQgisFile(
    'OGC:1.3:CRS84',
    ring.toReversed().map((position) => [...position, 0]),
  ),
  'an editor that adds a byte order mark': `\ufeff${JSON.stringify(buildPolygon(ring))}`,
};

for (const [source, content] of Object.entries(filesBySource)) {
  test(`previews a zone file from ${source}`, async ({ lyonPage, t }) => {
    await importZoneFile(lyonPage, t, content);

    await expect(getDialog(lyonPage)).toContainText(EXPECTED_AREA);
  });
}

test('names the projection of a QGIS file in Lambert-93', async ({ lyonPage, t }) => {
  const projectedRing = buildSquareRing({ lon: 842_000, lat: 6_519_000 }, 2000);

  await importZoneFile(lyonPage, t, formatQgisFile('EPSG::2154', projectedRing));

  await expect(lyonPage.getByText(t('errors:codes.zone_projected'))).toBeVisible();
});

test('reads back the zone that it downloads', async ({ lyonPage, t }) => {
  const downloadPromise = lyonPage.waitForEvent('download');
  await getButton(lyonPage, t('admin:zone.download')).click();
  const content = await readFile(await (await downloadPromise).path(), 'utf8');

  await importZoneFile(lyonPage, t, content);

  await expect(getDialog(lyonPage)).toContainText(/Current zone([\d.]+\skm²).*New zone\1/);
});
