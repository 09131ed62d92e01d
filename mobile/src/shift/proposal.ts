import {
  acceptOffer,
  changeOrderState,
  declineOffer,
  type DriverOrder,
  type Offer,
} from '@/api/generated';
import { useHasPassed } from '@/hooks/useHasPassed';
import { useOrderNoticesStore } from '@/stores/orderNotices';

import { refreshShift, updateCachedShift } from './shiftCache';
import { sendQueuedSteps, sendStep } from './stepSender';
import { useShift } from './useShift';

/** The time that the server gives a driver to accept an assigned order. */
const ASSIGNMENT_DURATION_S = 180;

/** An order that waits for the driver's answer: an automatic offer, or an assignment by support. */
export type Proposal = {
  /** Differs each time the same order is proposed. */
  key: string;
  expiresAt: string;
  durationS: number;
} & ({ source: 'offer'; trip: Offer } | { source: 'assignment'; trip: DriverOrder });

export function useProposal(): Proposal | null {
  const { offer, activeOrder } = useShift().data ?? {};
  const isOfferExpired = useHasPassed(offer?.expiresAt);
  if (activeOrder?.state === 'assigned' && activeOrder.acceptBy) {
    return {
      source: 'assignment',
      trip: activeOrder,
      key: `${activeOrder.id} ${activeOrder.acceptBy}`,
      expiresAt: activeOrder.acceptBy,
      durationS: ASSIGNMENT_DURATION_S,
    };
  }
  if (!offer || isOfferExpired) return null;
  return {
    source: 'offer',
    trip: offer,
    key: `${offer.orderId} ${offer.expiresAt}`,
    expiresAt: offer.expiresAt,
    durationS: (Date.parse(offer.expiresAt) - Date.parse(offer.offeredAt)) / 1000,
  };
}

export async function acceptProposal({ source, trip }: Proposal): Promise<void> {
  if (source === 'assignment') return sendStep(trip, { state: 'driver_en_route' });
  await sendQueuedSteps();
  try {
    await acceptOffer({ path: { order_id: trip.orderId } });
  } finally {
    await refreshShift();
  }
}

async function declineAssignment({ id }: DriverOrder): Promise<void> {
  // Set before the request, since the socket can report the removal before the response does.
  useOrderNoticesStore.setState({ declinedOrderId: id });
  try {
    await changeOrderState({ path: { order_id: id }, body: { state: 'requested' } });
  } catch (error) {
    useOrderNoticesStore.setState({ declinedOrderId: null });
    throw error;
  }
  await updateCachedShift((shift) =>
    shift.activeOrder?.id === id ? { ...shift, activeOrder: null } : shift,
  );
}

export async function declineProposal({ source, trip }: Proposal): Promise<void> {
  if (source === 'assignment') await declineAssignment(trip);
  else await declineOffer({ path: { order_id: trip.orderId } });
  await refreshShift();
}
