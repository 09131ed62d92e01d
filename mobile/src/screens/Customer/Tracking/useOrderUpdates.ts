import { useFocusEffect } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { listOrderReceiptsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { showToast } from '@/components/Toast';
import { triggerHaptic } from '@/utils/haptics';

import { createOrderOptions, getCachedOrder, invalidateOrderLists } from '../Orders/orderQueries';
import { describeOrderChange } from './describeOrderChange';
import { purgeDriverData } from './driverRetention';
import { POSITION_KEY_PREFIX } from './positionQuery';

const PURGE_INTERVAL_MS = 60_000;

let displayedOrderId: string | null = null;

/** Suppresses the toasts for stage changes of `orderId` while the calling screen displays them. */
export function useDisplayedOrder(orderId: string): void {
  useFocusEffect(
    useCallback(() => {
      displayedOrderId = orderId;
      return () => {
        displayedOrderId = null;
      };
    }, [orderId]),
  );
}

async function refreshOrder(orderId: string): Promise<void> {
  const options = createOrderOptions(orderId);
  const previous = getCachedOrder(orderId);
  invalidateOrderLists();
  void queryClient.invalidateQueries({ queryKey: [POSITION_KEY_PREFIX, { orderId }] });
  void queryClient.invalidateQueries({
    queryKey: listOrderReceiptsQueryKey({ path: { order_id: orderId } }),
  });
  // A request that is already in flight may predate the change.
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  await queryClient.prefetchQuery(options);

  const order = getCachedOrder(orderId);
  const change = order && describeOrderChange(previous, order);
  if (!change || (change.kind === 'stage' && orderId === displayedOrderId)) return;
  triggerHaptic(change.isFailure ? 'warning' : 'success');
  showToast(change.message, change.isFailure ? 'error' : 'success');
}

/** Keeps the cached orders current and tells the customer of changes, on every screen. */
export function useOrderUpdates(): void {
  const isRestoring = useIsRestoring();
  useSocketEvent('order_changed', ({ orderId }) => void refreshOrder(orderId));

  useEffect(() => {
    if (isRestoring) return undefined;
    purgeDriverData();
    const interval = setInterval(purgeDriverData, PURGE_INTERVAL_MS);
    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      const isFetched = event.type === 'updated' && event.action.type === 'success';
      if (isFetched) purgeDriverData();
    });
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [isRestoring]);
}
