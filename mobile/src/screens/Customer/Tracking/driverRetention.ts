import type { Query } from '@tanstack/react-query';

import type { CustomerOrder, ListOrdersResponse, OrderDriver } from '@/api/generated';
import { listOrdersQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { useHasPassed } from '@/hooks/useHasPassed';
import { getServerTime } from '@/utils/serverClock';

import { getCachedOrder } from '../Orders/orderQueries';
import { type Assignment, getActiveAssignment, POSITION_KEY_PREFIX } from './positionQuery';

const CONTACT_RETENTION_MS = 60 * 60_000;

/** Returns the order's driver until an hour after completion, with or without a connection. */
export function useVisibleDriver(order: CustomerOrder): OrderDriver | null {
  return useHasPassed(order.endedAt, CONTACT_RETENTION_MS) ? null : order.driver;
}

/** The order may have been completed just after `query` was last fetched. */
function isOutdated(query: Query): boolean {
  return Date.now() - query.state.dataUpdatedAt >= CONTACT_RETENTION_MS;
}

function replaceData(query: Query, data: unknown): void {
  queryClient.setQueryData(query.queryKey, data, { updatedAt: query.state.dataUpdatedAt });
}

function purgeOrder(query: Query): void {
  const order = query.state.data as CustomerOrder | undefined;
  if (!order?.driver) return;
  const isExpired = order.endedAt
    ? getServerTime() - Date.parse(order.endedAt) >= CONTACT_RETENTION_MS
    : isOutdated(query);
  if (isExpired) replaceData(query, { ...order, driver: null, approachGeometry: null });
}

/** No list displays a driver. */
function purgeList(query: Query): void {
  const page = query.state.data as Partial<ListOrdersResponse> | undefined;
  if (!page?.items?.some((order) => order.driver)) return;
  replaceData(query, { ...page, items: page.items.map((order) => ({ ...order, driver: null })) });
}

function purgePosition(query: Query): void {
  const assignment = query.queryKey[1] as Assignment | null;
  if (!assignment) return;
  const activeAssignment = getActiveAssignment(getCachedOrder(assignment.orderId));
  if (activeAssignment?.driverId !== assignment.driverId) queryClient.getQueryCache().remove(query);
}

/** Removes the drivers' details and positions that the customer may no longer keep. */
export function purgeDriverData(): void {
  const cache = queryClient.getQueryCache();
  cache.findAll({ queryKey: [{ _id: 'getOrder' }] }).forEach(purgeOrder);
  cache.findAll({ queryKey: listOrdersQueryKey() }).forEach(purgeList);
  cache.findAll({ queryKey: [POSITION_KEY_PREFIX] }).forEach(purgePosition);
}
