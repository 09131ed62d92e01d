import type { SupportOrder, Trip } from '@/api/generated';
import { hasHandover } from '@/components/order/handover';
import { buildQuoteRequest, copyOrder, type OrderDraft } from '@/stores/orderDraft';
import { isSameJson } from '@/utils/isSameJson';
import { formatPhone, parsePhone } from '@/utils/phone';

export function createEditDraft(order: SupportOrder): OrderDraft {
  return { ...copyOrder(order), scheduledAt: order.scheduledAt };
}

/**
 * Formats the phones as their fields do on blur. Otherwise the blur caused by pressing Save would
 * change the trip, discard its price and disable the button in the middle of the press.
 */
export function buildTrip(draft: OrderDraft): Trip | null {
  return buildQuoteRequest({
    ...draft,
    meetContactPhone: formatPhone(draft.meetContactPhone),
    recipientPhone: formatPhone(draft.recipientPhone),
  });
}

/** The server replaces the hand-over code when the phone of the person who holds it changes. */
export function replacesHandoverCode(order: SupportOrder, trip: Trip): boolean {
  const newPhone = parsePhone(trip.meetContactPhone ?? trip.recipientPhone ?? '');
  const oldPhone = order.meetContactPhone ?? order.recipientPhone;
  return hasHandover(trip.type) && order.handoverCode !== null && newPhone !== oldPhone;
}

/**
 * Applies the fields of `draft` that differ from `baseOrder` on top of `currentOrder`, so that
 * saving does not undo another operator's edit. A field that is now locked takes its current value.
 */
export function rebaseDraft(
  draft: OrderDraft,
  baseOrder: SupportOrder,
  currentOrder: SupportOrder,
): OrderDraft {
  const baseDraft = createEditDraft(baseOrder);
  const changes = Object.entries(draft).filter(
    ([name, value]) =>
      !isSameJson(value, baseDraft[name as keyof OrderDraft]) &&
      !currentOrder.lockedFields.includes(name),
  );
  return { ...createEditDraft(currentOrder), ...Object.fromEntries(changes) };
}
