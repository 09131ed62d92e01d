import { fireEvent, screen } from '@testing-library/react-native';

import { useOrderDraftStore } from '@/stores/orderDraft';
import {
  AIRPORT,
  BELLECOUR,
  buildAddressResult,
  DUQUESNE,
  getDraft,
  LOUVRE,
  PART_DIEU,
  SAVED_HOME,
  setUpAddressScreens,
} from '@/testing/addresses';
import { renderScreen } from '@/testing/renderScreen';
import { mockError, mockGet } from '@/testing/server';

import { AddressSearchScreen } from './AddressSearchScreen';

beforeEach(() => {
  setUpAddressScreens();
  useOrderDraftStore.getState().setDeviceAddress(BELLECOUR);
  mockGet('/me/addresses', [SAVED_HOME]);
  mockGet('/geo/search', [buildAddressResult(PART_DIEU)]);
});

async function renderSearch(params = {}) {
  const { navigation } = renderScreen(AddressSearchScreen, {
    routeName: 'AddressSearch',
    params: { field: 'dropoff', ...params },
    previousRoute: 'Home',
    otherRoutes: ['OrderForm', 'PickOnMap', 'Quote'],
  });
  await screen.findByText('Saved');
  return () => navigation.getRootState().routes.map(({ name }) => name);
}

function typeQuery(query: string, label = 'Drop-off') {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), query);
}

test('writes the chosen result to the draft and goes back', async () => {
  const getRouteNames = await renderSearch();

  typeQuery('part dieu');
  fireEvent.press(await screen.findByText(PART_DIEU.address));

  expect(getDraft().dropoff).toEqual(PART_DIEU);
  expect(getRouteNames()).toEqual(['Home']);
});

test('writes to the focused field', async () => {
  await renderSearch();

  typeQuery('part dieu', 'Pickup');
  fireEvent.press(await screen.findByText(PART_DIEU.address));

  expect(getDraft()).toMatchObject({ pickup: PART_DIEU, dropoff: null });
});

test('continues to the form after a search result', async () => {
  const getRouteNames = await renderSearch({ continuesToOrder: true });

  typeQuery('part dieu');
  fireEvent.press(await screen.findByText(PART_DIEU.address));

  expect(getRouteNames()).toEqual(['Home', 'OrderForm']);
});

test('continues to the quote after a saved address', async () => {
  const getRouteNames = await renderSearch({ continuesToOrder: true });

  fireEvent.press(screen.getByText(DUQUESNE.address));

  expect(getRouteNames()).toEqual(['Home', 'Quote']);
});

test('continues to the form after a recent address outside the service area', async () => {
  mockGet('/me/recent-addresses', [AIRPORT]);
  const getRouteNames = await renderSearch({ continuesToOrder: true });

  fireEvent.press(await screen.findByText(AIRPORT.address));

  expect(getRouteNames()).toEqual(['Home', 'OrderForm']);
});

test('asks for the pickup next when it is missing', async () => {
  useOrderDraftStore.getState().clearDeviceAddress();
  await renderSearch({ continuesToOrder: true });

  fireEvent.press(screen.getByText(DUQUESNE.address));

  expect(await screen.findByRole('heading', { name: 'Pickup point' })).toBeOnTheScreen();
});

test('restores the current position as pickup', async () => {
  useOrderDraftStore.getState().setAddress('pickup', PART_DIEU);
  await renderSearch({ field: 'pickup' });

  fireEvent.press(screen.getByText('Current position'));

  expect(getDraft().pickup).toEqual(BELLECOUR);
});

test('has no drop-off field for a tour', async () => {
  useOrderDraftStore.getState().setOrderType('tour');

  await renderSearch({ field: 'pickup' });

  expect(screen.queryByLabelText('Drop-off')).toBeNull();
});

test('marks a result outside the service area', async () => {
  const overrides = { locality: '69125 Colombier', isInServiceArea: false };
  mockGet('/geo/search', [buildAddressResult(AIRPORT, overrides)]);
  await renderSearch();

  typeQuery('aeroport');

  expect(await screen.findByText('69125 Colombier · not served')).toBeOnTheScreen();
});

test('marks a drop-off in another served city and lists it last', async () => {
  mockGet('/geo/search', [
    buildAddressResult(LOUVRE, { locality: '75001 Paris' }),
    buildAddressResult(PART_DIEU),
  ]);
  await renderSearch();

  typeQuery('musee');

  const localities = await screen.findAllByText(/^\d{5} /);
  expect(localities.map(({ props }) => props.children)).toEqual([
    '69002 Lyon',
    '75001 Paris · outside this service area',
  ]);
});

test('does not mark a pickup in another served city', async () => {
  mockGet('/geo/search', [buildAddressResult(LOUVRE, { locality: '75001 Paris' })]);
  await renderSearch({ field: 'pickup' });

  typeQuery('musee', 'Pickup');

  expect(await screen.findByText('75001 Paris')).toBeOnTheScreen();
});

test('does not suggest the pickup as the drop-off', async () => {
  await renderSearch();

  expect(screen.queryByText('Current position')).toBeNull();
});

test('offers the map when nothing matches', async () => {
  mockGet('/geo/search', []);
  const getRouteNames = await renderSearch();

  typeQuery('zzzz');
  await screen.findByText('No address found');
  fireEvent.press(screen.getByRole('button', { name: 'Choose on the map' }));

  expect(getRouteNames().at(-1)).toBe('PickOnMap');
});

test('retries a failed search with the typed text', async () => {
  mockError('get', '/geo/search', 503, 'geocoding_unavailable');
  await renderSearch();
  typeQuery('part dieu');
  await screen.findByText('The search failed');
  mockGet('/geo/search', [buildAddressResult(PART_DIEU)]);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(PART_DIEU.address)).toBeOnTheScreen();
});
