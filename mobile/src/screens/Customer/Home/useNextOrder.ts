import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { OrderSummary } from '@/api/generated';
import { listOrdersOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useSocketEvent } from '@/api/socket';
import { useCustomerNavigation } from '@/navigation/types';

import { isOrderDue } from '../Orders/isOrderDue';

const POLL_INTERVAL_MS = 30_000;

/**
 * Returns the soonest order that has not ended. If one is in progress when the app starts, opens
 * its tracking screen, once.
 */
export function useNextOrder(): { order?: OrderSummary; hasOtherOrders: boolean } {
  const navigation = useCustomerNavigation();
  const isFocused = useIsFocused();
  const isRestorationDone = useRef(false);
  const { data, isFetchedAfterMount, isFetching, refetch } = useQuery({
    ...listOrdersOptions({ query: { scope: 'upcoming', limit: 1 } }),
    // Enabling a stale query refetches it, so Home is up to date whenever it is displayed again.
    enabled: isFocused,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: true },
  });
  const order = data?.items[0];
  const isSettled = isFetchedAfterMount && !isFetching;

  useSocketEvent('order_changed', () => void refetch());

  useEffect(() => {
    if (isRestorationDone.current || (isFocused && !isSettled)) return;
    isRestorationDone.current = true;
    if (isFocused && order && isOrderDue(order)) {
      navigation.navigate('Tracking', { orderId: order.id });
    }
  }, [isFocused, isSettled, order, navigation]);

  return { order, hasOtherOrders: Boolean(data?.nextCursor) };
}
