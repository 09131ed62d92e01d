import type { OrderSummary } from '@/api/generated';
import { getServerTime } from '@/utils/serverClock';

/** False for a scheduled order whose dispatch has not begun. */
export function isOrderDue(order: OrderSummary): boolean {
  return order.scheduledAt === null || Date.parse(order.dispatchAt) <= getServerTime();
}
