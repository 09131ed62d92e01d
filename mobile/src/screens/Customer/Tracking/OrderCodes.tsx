import { useTranslation } from 'react-i18next';

import type { CustomerOrder } from '@/api/generated';
import { CodeCard } from '@/components/order/CodeCard';

/** A Pickup order's sender has no code, so its customer gives it on delivery. */
export function isPickupCodeNeeded({ type, startedAt, endedAt }: CustomerOrder): boolean {
  return endedAt === null && (type === 'pickup' || startedAt === null);
}

export function getHandoverContactName(order: CustomerOrder): string {
  return order.meetContactName ?? order.recipientName ?? '';
}

/** The codes that the driver has yet to ask for. */
export function OrderCodes({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation('tracking');
  const isGivenOnDelivery = order.type === 'pickup';
  return (
    <>
      {isPickupCodeNeeded(order) && (
        <CodeCard
          testID="pickup-code"
          title={t('code.pickup')}
          hint={t(isGivenOnDelivery ? 'code.atDropoff' : 'code.atPickup')}
          code={order.pickupCode}
          isDue={order.state === (isGivenOnDelivery ? 'in_progress' : 'arrived')}
        />
      )}
      {order.handoverCode !== null && order.endedAt === null && (
        <CodeCard
          testID="handover-code"
          title={t('code.handover')}
          hint={t('code.heldBy', { name: getHandoverContactName(order) })}
          code={order.handoverCode}
          isDue={order.state === 'in_progress'}
        />
      )}
    </>
  );
}
