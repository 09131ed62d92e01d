import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { OrderStateBadge } from '@/components/OrderStateBadge';

import { useIsAwaitingDispatch } from './useIsAwaitingDispatch';

/** The order's state, except that an order booked for later does not look as if it were late. */
export function OrderStatusBadge({ order }: { order: OrderSummary }) {
  const { t } = useTranslation('orders');
  if (useIsAwaitingDispatch(order)) return <Badge tone="accent" label={t('list.scheduled')} />;
  return <OrderStateBadge state={order.state} />;
}
