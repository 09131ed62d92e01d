import { queryOptions, useQuery } from '@tanstack/react-query';

import { getErrorStatus } from '@/api/errors';
import { type CustomerOrder, type DriverPosition, getDriverPosition } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';

import { POLL_INTERVAL_MS } from '../Orders/orderQueries';

export const POSITION_KEY_PREFIX = 'driverPosition';

/** 1/200 of a degree is about 500 m. */
const TOUR_CELLS_PER_DEGREE = 200;

export interface Assignment {
  orderId: string;
  driverId: string;
}

/** Returns null unless the customer may see a driver's position for `order`. */
export function getActiveAssignment(order: CustomerOrder | undefined): Assignment | null {
  return order?.isActive && order.driver ? { orderId: order.id, driverId: order.driver.id } : null;
}

function getPositionKey(assignment: Assignment | null) {
  return [POSITION_KEY_PREFIX, assignment && { ...assignment }] as const;
}

function getCachedPosition(assignment: Assignment | null) {
  return queryClient.getQueryData<DriverPosition | null>(getPositionKey(assignment));
}

function selectNewer(current: DriverPosition | null | undefined, received: DriverPosition) {
  return current && Date.parse(current.at) > Date.parse(received.at) ? current : received;
}

async function fetchPosition(assignment: Assignment, signal: AbortSignal) {
  const positionBefore = getCachedPosition(assignment);
  try {
    const { data } = await getDriverPosition({ path: { driver_id: assignment.driverId }, signal });
    const positionAfter = getCachedPosition(assignment);
    // A socket event may have delivered a newer position while the request was in flight.
    return positionAfter === positionBefore ? data : selectNewer(positionAfter, data);
  } catch (error) {
    // The driver has sent no position, or is no longer this order's driver.
    if (getErrorStatus(error) === 404) return null;
    throw error;
  }
}

function createPositionOptions(assignment: Assignment | null) {
  return queryOptions({
    queryKey: getPositionKey(assignment),
    queryFn: ({ signal }) => assignment && fetchPosition(assignment, signal),
    meta: { persist: true },
  });
}

/** Reads the position that `usePositionFeed` keeps up to date. */
export function useDriverPosition(assignment: Assignment): DriverPosition | null | undefined {
  return useQuery({ ...createPositionOptions(assignment), enabled: false }).data;
}

function getTourCell(position: DriverPosition | null): string | null {
  const toCellIndex = (degrees: number) => Math.round(degrees * TOUR_CELLS_PER_DEGREE);
  return position && [position.lat, position.lon].map(toCellIndex).join();
}

/**
 * Feeds the cache from the socket and the poll, and returns a position for the camera. The caller
 * re-renders for the first position only; on a tour, which has no route to frame, also when the
 * vehicle enters another grid cell.
 */
export function usePositionFeed(order: CustomerOrder): DriverPosition | null | undefined {
  const assignment = getActiveAssignment(order);
  const isTouring = order.type === 'tour' && order.state === 'in_progress';
  const { data: hasPosition } = useQuery({
    ...createPositionOptions(assignment),
    enabled: assignment !== null,
    refetchInterval: POLL_INTERVAL_MS,
    select: (position) => (isTouring ? getTourCell(position) : position !== null),
  });

  useSocketEvent('position', ({ orderId, driverId, position }) => {
    if (orderId !== assignment?.orderId || driverId !== assignment.driverId) return;
    const newerPosition = selectNewer(getCachedPosition(assignment), position);
    queryClient.setQueryData(getPositionKey(assignment), newerPosition);
  });

  return hasPosition ? getCachedPosition(assignment) : null;
}
