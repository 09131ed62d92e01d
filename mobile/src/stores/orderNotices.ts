import { create } from 'zustand';

import type { DriverOrder } from '@/api/generated';

import { onSessionEnd } from './session';

export type EditedField =
  | 'type'
  | 'time'
  | 'pickup'
  | 'dropoff'
  | 'passengers'
  | 'parcel'
  | 'duration'
  | 'contacts'
  | 'note';

/** A change that someone else made to a driver's order. `ended` is a removal of unknown cause. */
export interface OrderNotice {
  kind: 'cancelled' | 'reassigned' | 'unanswered' | 'ended' | 'edited' | 'scheduled';
  order: DriverOrder;
  editedFields?: EditedField[];
}

interface OrderNoticesState {
  /** Unacknowledged notices, oldest first, at most one per order. */
  notices: OrderNotice[];
  /** The order whose completion is on screen. */
  completedOrder: DriverOrder | null;
  /** These two orders leave the shift without a notice, since the driver knows why. */
  completedOrderId: string | null;
  declinedOrderId: string | null;
}

export const useOrderNoticesStore = create<OrderNoticesState>(() => ({
  notices: [],
  completedOrder: null,
  completedOrderId: null,
  declinedOrderId: null,
}));

export function removeOrderNotice(orderId: string): void {
  useOrderNoticesStore.setState(({ notices }) => ({
    notices: notices.filter(({ order }) => order.id !== orderId),
  }));
}

export function addOrderNotice(notice: OrderNotice): void {
  removeOrderNotice(notice.order.id);
  useOrderNoticesStore.setState(({ notices }) => ({ notices: [...notices, notice] }));
}

/** Displays the completion of `order`, unless it has been displayed already. */
export function announceCompletion(order: DriverOrder): void {
  if (useOrderNoticesStore.getState().completedOrderId === order.id) return;
  useOrderNoticesStore.setState({ completedOrder: order, completedOrderId: order.id });
}

export function dismissCompletion(): void {
  useOrderNoticesStore.setState({ completedOrder: null });
}

onSessionEnd(() => useOrderNoticesStore.setState(useOrderNoticesStore.getInitialState()));
