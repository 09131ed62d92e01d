import { type ServedCity, useCities } from '@/location/cities';
import { useCurrentUser } from '@/stores/session';

/** Returns undefined while the driver's city is paused. */
export function useDriverCity(): ServedCity | undefined {
  const cityName = useCurrentUser().driver?.cityName;
  return useCities().find(({ name }) => name === cityName);
}
