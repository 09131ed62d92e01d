import type { CustomerOrder } from '@/api/generated';
import { getOrderStage, getStageTitle, type OrderStage } from '@/components/order/orderStage';
import { i18n } from '@/i18n';
import { isOrderDue } from '../Orders/isOrderDue';

import { describeHandover } from '../Orders/describeHandover';

export interface OrderChange {
  kind: 'stage' | 'edit' | 'refund';
  message: string;
  isFailure: boolean;
}

const FAILURE_STAGES: OrderStage[] = ['cancelled', 'no_driver', 'cardUpdate'];

function getCurrentStage(order: CustomerOrder): OrderStage {
  if (order.needsCardUpdate) return 'cardUpdate';
  return getOrderStage(order, !isOrderDue(order));
}

function serializeTerms({ type, pickup, dropoff, scheduledAt, totalCents }: CustomerOrder): string {
  return JSON.stringify([type, pickup, dropoff, scheduledAt, totalCents]);
}

function hasStageChanged(previous: CustomerOrder | undefined, order: CustomerOrder): boolean {
  // An order that this device has not seen yet, and that is still requested, was just confirmed.
  if (!previous) return order.state !== 'requested' || order.needsCardUpdate;
  const isDriverReplaced = order.isActive && previous.driver?.id !== order.driver?.id;
  return isDriverReplaced || getCurrentStage(previous) !== getCurrentStage(order);
}

/** Returns what to tell the customer, or null if nothing that they see has changed. */
export function describeOrderChange(
  previous: CustomerOrder | undefined,
  order: CustomerOrder,
): OrderChange | null {
  const reference = order.orderReference;
  if (order.refundedCents > (previous?.refundedCents ?? 0)) {
    const message = i18n.t('tracking:update.refunded', { reference });
    return { kind: 'refund', message, isFailure: false };
  }
  if (previous && serializeTerms(previous) !== serializeTerms(order)) {
    const message = i18n.t('tracking:update.edited', { reference });
    return { kind: 'edit', message, isFailure: false };
  }
  if (!hasStageChanged(previous, order)) return null;
  const stage = getCurrentStage(order);
  const status = getStageTitle(order, stage);
  const headline = i18n.t('tracking:update.status', { reference, status });
  const handover = stage === 'completed' && order.handover && describeHandover(order.handover);
  const message = handover ? `${headline}\n${handover.title}. ${handover.message}` : headline;
  return { kind: 'stage', message, isFailure: FAILURE_STAGES.includes(stage) };
}
