import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SkeletonList } from '@/components/Skeleton';
import { type Address, calculateDistanceM } from '@/location/coordinates';
import { useCustomerNavigation } from '@/navigation/types';
import { getOwnAddressField, useOrderDraftStore } from '@/stores/orderDraft';

import { AddSavedAddressRow } from '../Addresses/AddSavedAddressRow';
import { KnownAddressRow } from '../Addresses/KnownAddressRow';
import { useNextOrderRoute } from '../Addresses/useAddressSelection';
import { useCurrentCity } from '../Addresses/useCurrentCity';
import { getMissingKinds, useKnownAddresses } from '../Addresses/useKnownAddresses';
import { AddressesErrorRow } from './AddressesErrorRow';

/** The customer is already at a closer address. */
const MIN_RIDE_DISTANCE_M = 30;

/** Returns the rows of the addresses to which the customer can order a ride in one press. */
export function useAddressShortcuts(disabled: boolean): ReactElement[] {
  const navigation = useCustomerNavigation();
  const getNextOrderRoute = useNextOrderRoute();
  const { city, isInCity } = useCurrentCity();
  const { saved, recent, savedQuery, recentQuery } = useKnownAddresses();
  const ownAddress = useOrderDraftStore(({ draft }) => draft[getOwnAddressField(draft.type)]);
  const startRide = useOrderDraftStore((state) => state.startRide);

  function isDestination(address: Address): boolean {
    if (ownAddress && calculateDistanceM(ownAddress, address) < MIN_RIDE_DISTANCE_M) return false;
    return !city || isInCity(address);
  }

  function handleSelect(address: Address) {
    startRide(address);
    const { name, params } = getNextOrderRoute({ skipsForm: true });
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  if (savedQuery.isPending) return [<SkeletonList key="skeleton" rowCount={2} />];

  const failedQueries = [savedQuery, recentQuery].filter((query) => query.isLoadingError);
  const retryQueries = () => failedQueries.forEach((query) => void query.refetch());
  return [
    ...[...saved, ...recent]
      .filter(({ address }) => isDestination(address))
      .map((item) => (
        <KnownAddressRow key={item.key} item={item} disabled={disabled} onSelect={handleSelect} />
      )),
    ...(failedQueries.length > 0 ? [<AddressesErrorRow key="error" onRetry={retryQueries} />] : []),
    ...(savedQuery.data ? getMissingKinds(savedQuery.data) : []).map((kind) => (
      <AddSavedAddressRow key={kind} kind={kind} />
    )),
  ];
}
