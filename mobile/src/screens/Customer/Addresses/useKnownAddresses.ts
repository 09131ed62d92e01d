import { useQuery } from '@tanstack/react-query';

import type { SavedAddressKind, SavedAddressView } from '@/api/generated';
import {
  listRecentAddressesOptions,
  listSavedAddressesOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import type { IconName } from '@/components/Icon';
import { i18n } from '@/i18n';
import { type Address, isSamePosition, toAddress } from '@/location/coordinates';

export const SAVED_ADDRESS_ICONS: Record<SavedAddressKind, IconName> = {
  home: 'home-outline',
  work: 'briefcase-outline',
  other: 'star-outline',
};

/** A saved or recent address, ready to be listed. */
export interface KnownAddress {
  key: string;
  icon: IconName;
  title: string;
  subtitle?: string;
  address: Address;
}

export function getSavedAddressTitle(saved: SavedAddressView): string {
  return saved.label ?? i18n.t(`home:saved.kinds.${saved.kind}`);
}

export function useSavedAddressesQuery() {
  return useQuery({ ...listSavedAddressesOptions(), meta: { persist: true } });
}

/** Returns the kinds that have one address at most and have none in `savedAddresses`. */
export function getMissingKinds(savedAddresses: SavedAddressView[]) {
  return (['home', 'work'] as const).filter(
    (kind) => !savedAddresses.some((saved) => saved.kind === kind),
  );
}

/** Returns the saved addresses, and the recent ones that are not saved. */
export function useKnownAddresses() {
  const savedQuery = useSavedAddressesQuery();
  const recentQuery = useQuery({ ...listRecentAddressesOptions(), meta: { persist: true } });
  const savedAddresses = savedQuery.data ?? [];

  const saved = savedAddresses.map<KnownAddress>((address) => ({
    key: address.id,
    icon: SAVED_ADDRESS_ICONS[address.kind],
    title: getSavedAddressTitle(address),
    subtitle: address.address,
    address: toAddress(address),
  }));
  const recent = (recentQuery.data ?? [])
    .filter((address) => !savedAddresses.some((other) => isSamePosition(address, other)))
    .map<KnownAddress>((address) => ({
      key: [address.address, address.lat, address.lon].join(),
      icon: 'history',
      title: address.address,
      address: toAddress(address),
    }));

  return { saved, recent, savedQuery, recentQuery };
}
