import { skipToken, useQuery } from '@tanstack/react-query';

import { previewOrderEdit, type SupportOrder, type Trip } from '@/api/generated';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const DEBOUNCE_DELAY_MS = 250;

/** Prices `trip`. The data is undefined until the price of this exact trip has arrived. */
export function useEditPreview({ id, version }: SupportOrder, trip: Trip | null) {
  const serializedTrip = JSON.stringify(trip);
  const isSettled = useDebouncedValue(serializedTrip, DEBOUNCE_DELAY_MS) === serializedTrip;
  return useQuery({
    queryKey: ['previewOrderEdit', id, version, trip],
    queryFn: trip
      ? async ({ signal }) => {
          const reply = await previewOrderEdit({
            path: { order_id: id },
            body: trip,
            signal,
            throwOnError: true,
          });
          return reply.data;
        }
      : skipToken,
    enabled: isSettled,
    gcTime: 0,
    // The price must not change between the operator's reading it and pressing Save.
    staleTime: 'static',
  });
}
