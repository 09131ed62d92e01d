import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { reverseGeocodeOptions } from '@/api/generated/@tanstack/react-query.gen';
import { type Address, type Coordinates, toPointQuery } from '@/location/coordinates';

const CACHE_TIME_MS = 5 * 60_000;

/**
 * Reverse-geocodes `position`; null while the request is pending. Without a result, the address is
 * named after its coordinates, which is all that a driver's directions need.
 */
export function useAddressAt(position: Coordinates | null | undefined): Address | null {
  const { t } = useTranslation('home');
  const { data, isPending, errorUpdateCount } = useQuery({
    ...reverseGeocodeOptions({ query: toPointQuery(position) }),
    enabled: Boolean(position),
    staleTime: CACHE_TIME_MS,
    gcTime: CACHE_TIME_MS,
  });
  const isAwaitingFirstResponse = isPending && errorUpdateCount === 0;
  const geocodedAddress = data?.result?.address;

  return useMemo(() => {
    if (!position || isAwaitingFirstResponse) return null;
    const { lat, lon } = position;
    const address =
      geocodedAddress ?? t('address.unnamed', { lat: lat.toFixed(4), lon: lon.toFixed(4) });
    return { address, lat, lon };
  }, [position, isAwaitingFirstResponse, geocodedAddress, t]);
}
