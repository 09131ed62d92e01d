import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { fillFields, pressButton } from '@/testing/forms';
import { mockError, mockGet, mockNetworkError, mockRequest } from '@/testing/server';

import { buildCity, buildTariff } from '../testing/builders';
import {
  confirmDialog,
  describeQueryStates,
  pressWhenShown,
  renderAdminScreen,
} from '../testing/helpers';
import { CitiesScreen } from './CitiesScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const lyon = buildCity();
const pausedCity = buildCity({ id: 'saint-etienne', name: 'Saint-Étienne', active: false });
const tariffs = [buildTariff(), buildTariff({ type: 'tour', tourPer30Cents: 2200 })];

beforeEach(() => {
  mockGet('/support/cities', [lyon, pausedCity]);
  mockGet('/admin/cities/:cityId', { ...lyon, tariffs });
});

async function renderCity(cityId = lyon.id) {
  const result = renderAdminScreen(CitiesScreen, { params: { cityId } });
  await screen.findByText('Ride');
  return result;
}

describeQueryStates(CitiesScreen, '/support/cities', 'Ride');

test('explains an installation without cities', async () => {
  mockGet('/support/cities', []);
  renderAdminScreen(CitiesScreen);

  expect(await screen.findByText('No cities')).toBeOnTheScreen();
});

test('selects a city that is searched without accents', async () => {
  const { navigation } = await renderCity();

  fillFields({ 'Find a city': 'st etienne' });
  expect(screen.queryByRole('button', { name: 'Lyon' })).toBeNull();
  pressButton(/Saint-Étienne/);

  await screen.findByText('Customers cannot order in this city.');
  expect(navigation.getCurrentRoute()?.params).toEqual({ cityId: pausedCity.id });
});

test('pauses a city after confirmation', async () => {
  const bodies = mockRequest('patch', '/admin/cities/lyon', lyon);
  await renderCity();
  mockGet('/support/cities', [{ ...lyon, active: false }]);

  pressButton('Pause');
  confirmDialog('Pause');

  await screen.findByRole('button', { name: 'Activate' });
  expect(bodies).toEqual([{ active: false }]);
});

test('activates a paused city', async () => {
  const bodies = mockRequest('patch', '/admin/cities/saint-etienne', pausedCity);
  await renderCity(pausedCity.id);

  pressButton('Activate');

  await screen.findByText('Saint-Étienne is taking orders');
  expect(bodies).toEqual([{ active: true }]);
});

describe('tariffs', () => {
  test('shows the formula and the VAT of each type', async () => {
    await renderCity();

    expect(screen.getByText('€3.00 + €1.50/km + €0.20/min')).toBeOnTheScreen();
    expect(screen.getByText('Min. €8.00 · Fee €0.50 · VAT 10%')).toBeOnTheScreen();
    expect(screen.getByText('€22.00 per 30 min')).toBeOnTheScreen();
  });

  test('saves amounts typed with a comma or a point', async () => {
    const bodies = mockRequest('put', '/admin/cities/lyon/tariffs/ride', lyon);
    await renderCity();

    pressButton('Edit the Ride tariff');
    fillFields({ 'Per kilometre': '1,75', 'Per minute': '0.25', VAT: '5,5' });
    pressButton('Save');

    await screen.findByText('Lyon’s Ride tariff is updated');
    const { type: _type, ...expected } = buildTariff({
      perKmCents: 175,
      perMinCents: 25,
      vatBasisPoints: 550,
    });
    expect(bodies).toEqual([expected]);
  });

  test('edits a tour by period instead of by distance', async () => {
    await renderCity();

    pressButton('Edit the Tour tariff');

    expect(screen.getByLabelText('Per 30 minutes')).toHaveDisplayValue('22.00');
    expect(screen.queryByLabelText('Per kilometre')).toBeNull();
  });

  test('keeps the typed amounts when the server is unreachable', async () => {
    mockNetworkError('put', '/admin/cities/lyon/tariffs/ride');
    await renderCity();

    pressButton('Edit the Ride tariff');
    fillFields({ 'Base fare': '4' });
    pressButton('Save');

    await screen.findByText(/The server is not responding/);
    expect(screen.getByLabelText('Base fare')).toHaveDisplayValue('4');
  });
});

describe('zone', () => {
  const content = JSON.stringify(lyon.zone);
  const preview = {
    zone: lyon.zone,
    areaKm2: 52.26,
    currentAreaKm2: 43,
    vertexCount: 3,
    containsCenter: true,
  };

  async function importFile(text = content) {
    const file = new File([text], 'lyon.geojson');
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ file, name: file.name, uri: 'blob:lyon', lastModified: 0 }],
    });
    await renderCity();
    pressButton('Import a GeoJSON file');
  }

  test('compares both zones, and replaces the zone only on confirmation', async () => {
    mockRequest('post', '/admin/cities/lyon/zone/preview', preview);
    const bodies = mockRequest('put', '/admin/cities/lyon/zone', lyon);
    await importFile();

    await screen.findByText('52.3 km²');
    expect(screen.getByText('43 km²')).toBeOnTheScreen();
    expect(bodies).toEqual([]);
    pressButton('Replace the zone');

    await screen.findByText('The zone of Lyon is replaced');
    expect(bodies).toEqual([{ content }]);
  });

  test('warns when the new zone excludes the centre', async () => {
    mockRequest('post', '/admin/cities/lyon/zone/preview', { ...preview, containsCenter: false });
    await importFile();

    expect(await screen.findByText(/does not contain the centre of Lyon/)).toBeOnTheScreen();
  });

  test('shows a refusal of the replacement in the preview', async () => {
    mockRequest('post', '/admin/cities/lyon/zone/preview', preview);
    mockError('put', '/admin/cities/lyon/zone', 422, 'zone_overlaps_city');
    await importFile();

    await pressWhenShown('Replace the zone');

    expect(await screen.findByText(/overlaps another city/)).toBeOnTheScreen();
  });

  test.each([
    ['zone_malformed', /not valid GeoJSON/],
    ['zone_empty', /no polygon/],
    ['zone_too_many_vertices', /too many points/],
    ['zone_projected', /EPSG:4326/],
    ['zone_swapped', /swapped/],
    ['zone_far_from_city', /too far from the city/],
    ['zone_self_crossing', /crosses itself/],
    ['zone_overlaps_city', /overlaps another city/],
  ])('names the cause of %s', async (code, expectedMessage) => {
    mockError('post', '/admin/cities/lyon/zone/preview', 422, code);
    await importFile();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('lyon.geojson was not imported')).toBeOnTheScreen();
  });

  test('rejects an oversized file without sending it', async () => {
    await importFile(' '.repeat(800_001));

    expect(await screen.findByText(/over 800 kB/)).toBeOnTheScreen();
  });
});
