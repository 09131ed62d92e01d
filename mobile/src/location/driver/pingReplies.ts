import { AppState } from 'react-native';

import type { PingReply } from '@/api/generated';
import { getCachedShift, refreshShift } from '@/shift/shiftCache';
import { useOrderNoticesStore } from '@/stores/orderNotices';

import {
  dismissNotification,
  presentNotification,
  type ShiftNotificationKind,
} from './notifications';

/** The accepted order of the previous reply. */
let acceptedOrderId: string | null = null;
/** The offer or assignment whose notification is displayed. */
let notifiedProposalKey: string | null = null;

export function resetPingReplies(): void {
  acceptedOrderId = null;
  notifiedProposalKey = null;
}

function findProposal(reply: PingReply): { kind: ShiftNotificationKind; key: string } | null {
  if (reply.activeOrderState === 'assigned') {
    return { kind: 'assignment', key: `${reply.activeOrderId}` };
  }
  // An unanswered order can be offered again, with a later expiry.
  return reply.offeredOrderId && reply.offerExpiresAt
    ? { kind: 'offer', key: `${reply.offeredOrderId} ${reply.offerExpiresAt}` }
    : null;
}

function matchesCachedShift(reply: PingReply): boolean {
  const shift = getCachedShift();
  return (
    reply.offeredOrderId === (shift?.offer?.orderId ?? null) &&
    reply.activeOrderId === (shift?.activeOrder?.id ?? null) &&
    reply.activeOrderState === (shift?.activeOrder?.state ?? null)
  );
}

/** A locked phone has no socket, so `reply` is how it learns that the shift has changed. */
export async function handlePingReply(reply: PingReply): Promise<void> {
  if (!matchesCachedShift(reply)) void refreshShift();

  const proposal = findProposal(reply);
  const isOrderRemoved =
    acceptedOrderId !== null &&
    acceptedOrderId !== reply.activeOrderId &&
    acceptedOrderId !== useOrderNoticesStore.getState().completedOrderId;
  acceptedOrderId = reply.activeOrderState === 'assigned' ? null : reply.activeOrderId;

  if (!proposal && notifiedProposalKey) {
    notifiedProposalKey = null;
    await dismissNotification();
  }
  if (AppState.currentState !== 'background') return;
  if (proposal && proposal.key !== notifiedProposalKey) {
    await presentNotification(proposal.kind);
    notifiedProposalKey = proposal.key;
  } else if (isOrderRemoved) {
    await presentNotification('removal');
  }
}
