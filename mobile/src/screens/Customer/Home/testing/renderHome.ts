import { BELLECOUR, setUpAddressScreens } from '@/testing/addresses';
import { mockDevicePosition } from '@/testing/location';
import { renderScreen } from '@/testing/renderScreen';
import { mockGet } from '@/testing/server';

import { HomeScreen } from '../HomeScreen';

const OTHER_ROUTES = [
  'AddressSearch',
  'Card',
  'CityPicker',
  'EditSavedAddress',
  'OrderForm',
  'Orders',
  'PickOnMap',
  'Profile',
  'Quote',
  'SavedAddresses',
  'Tracking',
];

/** A customer on place Bellecour, without orders and without a vehicle nearby. */
export function setUpHome() {
  setUpAddressScreens();
  mockDevicePosition(BELLECOUR);
  mockGet('/orders', { items: [], nextCursor: null });
  mockGet('/vehicles/nearby', { vehicles: [], etaS: null });
}

export function renderHome(options = {}) {
  return renderScreen(HomeScreen, { routeName: 'Home', otherRoutes: OTHER_ROUTES, ...options });
}
