import { renderHook, waitFor } from '@testing-library/react-native';

import cities from '@/api/generated/cities.json';
import { AIRPORT, BELLECOUR, LOUVRE, PART_DIEU } from '@/testing/addresses';
import { TestProviders } from '@/testing/renderScreen';
import { mockGet } from '@/testing/server';

import { findCityAt, findNearestCity, getServiceAreaError, useCities } from './cities';
import { getZonePoints } from './geometry';

test.each([
  ['both addresses in one city', BELLECOUR, PART_DIEU, null],
  ['a pickup outside every zone', AIRPORT, PART_DIEU, 'pickup'],
  ['a drop-off outside every zone', BELLECOUR, AIRPORT, 'dropoff'],
  ['a drop-off in another served city', BELLECOUR, LOUVRE, 'dropoff'],
  ['an outside drop-off without a pickup', null, AIRPORT, 'dropoff'],
  ['no drop-off', BELLECOUR, null, null],
])('checks the service area with %s', (_name, pickup, dropoff, expected) => {
  expect(getServiceAreaError(cities, pickup, dropoff)).toBe(expected);
});

test('treats a point on the boundary as inside', () => {
  const [vertex] = getZonePoints(cities[0].zone);

  expect(findCityAt(cities, vertex)).toBe(cities[0]);
});

test('finds the nearest city of a point outside every zone', () => {
  expect(findNearestCity(cities, AIRPORT).name).toBe('Lyon');
});

test('replaces the bundled cities with the active ones of the server', async () => {
  mockGet('/cities', [cities[0], { ...cities[1], active: false }]);

  const { result } = renderHook(useCities, { wrapper: TestProviders });

  expect(result.current).toEqual(cities);
  await waitFor(() => expect(result.current).toEqual([cities[0]]));
});
