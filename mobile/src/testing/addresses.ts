import bundledCities from '@/api/generated/cities.json';
import type { Address } from '@/location/coordinates';
import { useDevicePositionStore } from '@/stores/devicePosition';
import { useOrderDraftStore } from '@/stores/orderDraft';

import { mockGet } from './server';

export const BELLECOUR = { address: '12 place Bellecour', lat: 45.7578, lon: 4.832 };
export const DUQUESNE = { address: '8 rue Duquesne', lat: 45.7728, lon: 4.8428 };
export const PART_DIEU = { address: 'Gare Part-Dieu', lat: 45.7605, lon: 4.8596 };
export const LOUVRE = { address: 'Musée du Louvre', lat: 48.8611, lon: 2.3358 };
export const AIRPORT = { address: 'Aéroport Lyon-Saint-Exupéry', lat: 45.7256, lon: 5.0811 };

export const SAVED_HOME = { ...DUQUESNE, id: 'saved-home', kind: 'home', label: null };

export function buildAddressResult(address: Address, overrides = {}) {
  return { ...address, locality: '69002 Lyon', cityId: null, isInServiceArea: true, ...overrides };
}

export function getDraft() {
  return useOrderDraftStore.getState().draft;
}

/** Empties the draft and the position, and answers the address routes for a new customer. */
export function setUpAddressScreens() {
  useOrderDraftStore.setState(useOrderDraftStore.getInitialState());
  useDevicePositionStore.setState(useDevicePositionStore.getInitialState());
  mockGet('/cities', bundledCities);
  mockGet('/me/addresses', []);
  mockGet('/me/recent-addresses', []);
  mockGet('/geo/reverse', { result: buildAddressResult(BELLECOUR) });
}
