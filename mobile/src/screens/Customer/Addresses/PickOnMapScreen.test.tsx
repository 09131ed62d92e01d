import { fireEvent, screen } from '@testing-library/react-native';

import { useOrderDraftStore } from '@/stores/orderDraft';
import {
  AIRPORT,
  BELLECOUR,
  buildAddressResult,
  getDraft,
  PART_DIEU,
  setUpAddressScreens,
} from '@/testing/addresses';
import { renderScreen } from '@/testing/renderScreen';
import { mockGet } from '@/testing/server';

import { PickOnMapScreen } from './PickOnMapScreen';

beforeEach(async () => {
  setUpAddressScreens();
  useOrderDraftStore.getState().setAddress('pickup', BELLECOUR);
  renderScreen(PickOnMapScreen, {
    routeName: 'PickOnMap',
    params: { field: 'dropoff' },
    previousRoute: 'Home',
  });
  await screen.findByText(BELLECOUR.address);
});

function moveMapTo({ lat, lon }) {
  const region = { latitude: lat, longitude: lon };
  fireEvent(screen.getByTestId('map'), 'panDrag');
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);
}

function getConfirmButton() {
  return screen.getByRole('button', { name: 'Confirm destination' });
}

test('writes the address under the pin to the draft', async () => {
  mockGet('/geo/reverse', { result: buildAddressResult(PART_DIEU) });

  moveMapTo(PART_DIEU);
  await screen.findByText(PART_DIEU.address);
  fireEvent.press(getConfirmButton());

  expect(getDraft().dropoff).toEqual(PART_DIEU);
});

test('disables confirmation while the map moves', () => {
  fireEvent(screen.getByTestId('map'), 'panDrag');

  expect(getConfirmButton()).toBeDisabled();
});

test('accepts a point without an address', async () => {
  mockGet('/geo/reverse', { result: null });

  moveMapTo(PART_DIEU);

  expect(await screen.findByText('Point on the map (45.7605, 4.8596)')).toBeOnTheScreen();
  expect(getConfirmButton()).toBeEnabled();
});

test('refuses a point outside the service area', async () => {
  moveMapTo(AIRPORT);

  expect(await screen.findByText('Outside service area')).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});
