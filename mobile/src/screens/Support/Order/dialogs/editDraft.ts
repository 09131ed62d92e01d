import type { SupportOrder } from '@/api/generated';
import { copyOrder, type OrderDraft } from '@/stores/orderDraft';

export function createEditDraft(order: SupportOrder): OrderDraft {
  return { ...copyOrder(order), scheduledAt: order.scheduledAt };
}

export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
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
