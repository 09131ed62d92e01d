import { CommonActions } from '@react-navigation/native';

import { getServiceAreaError, useCities } from '@/location/cities';
import { type Address, isSamePosition } from '@/location/coordinates';
import { type CustomerParamList, useCustomerNavigation } from '@/navigation/types';
import {
  type AddressField,
  findMissingAddressField,
  useOrderDraftStore,
} from '@/stores/orderDraft';

interface NextRoute {
  name: keyof CustomerParamList;
  params?: CustomerParamList[keyof CustomerParamList];
}

const ADDRESS_ROUTE_NAMES: string[] = ['AddressSearch', 'PickOnMap'];

/** Returns a function that gives the next step of the draft in the store. */
export function useNextOrderRoute() {
  const cities = useCities();

  return function getNextOrderRoute({ skipsForm }: { skipsForm: boolean }): NextRoute {
    const { draft } = useOrderDraftStore.getState();
    const { type, pickup, dropoff } = draft;
    const field = findMissingAddressField(draft);
    if (field) return { name: 'AddressSearch', params: { field, continuesToOrder: true } };
    // The form is the screen that explains why a pair of addresses is refused.
    const isQuotableRide =
      type === 'ride' &&
      pickup !== null &&
      dropoff !== null &&
      !isSamePosition(pickup, dropoff) &&
      getServiceAreaError(cities, pickup, dropoff) === null;
    return { name: skipsForm && isQuotableRide ? 'Quote' : 'OrderForm' };
  };
}

/**
 * Returns a function that writes an address to the draft and closes the address screens. With
 * `continuesToOrder`, it then opens the next step of the order.
 */
export function useAddressSelection(continuesToOrder = false) {
  const navigation = useCustomerNavigation();
  const getNextOrderRoute = useNextOrderRoute();
  const setAddress = useOrderDraftStore((state) => state.setAddress);

  return function selectAddress(field: AddressField, address: Address, skipsForm = false) {
    setAddress(field, address);
    navigation.dispatch((state) => {
      // A route that keeps its key keeps its mounted screen.
      const previousRoutes = state.routes
        .filter(({ name }) => !ADDRESS_ROUTE_NAMES.includes(name))
        .map(({ key, name, params }) => ({ key, name, params }));
      const routes = [
        ...(previousRoutes.length > 0 ? previousRoutes : [{ name: 'Home' }]),
        ...(continuesToOrder ? [getNextOrderRoute({ skipsForm })] : []),
      ];
      return CommonActions.reset({ index: routes.length - 1, routes });
    });
  };
}
