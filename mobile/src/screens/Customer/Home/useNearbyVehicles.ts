import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { NearbyVehicles } from '@/api/generated';
import { listNearbyVehiclesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { type Coordinates, toPointQuery } from '@/location/coordinates';
import { useIsOffline } from '@/stores/connectivity';

const POLL_INTERVAL_MS = 15_000;

/** Returns the available vehicles around `position`; undefined rather than outdated data. */
export function useNearbyVehicles(
  position: Coordinates | null | undefined,
): NearbyVehicles | undefined {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { data, isError } = useQuery({
    ...listNearbyVehiclesOptions({ query: toPointQuery(position) }),
    enabled: Boolean(position) && isFocused && !isOffline,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: POLL_INTERVAL_MS,
  });
  return isError || isOffline ? undefined : data;
}
