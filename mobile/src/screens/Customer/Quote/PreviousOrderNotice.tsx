import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { buildTrackingState } from '@/navigation/trackingState';
import { useCustomerNavigation } from '@/navigation/types';
import { setUnansweredConfirmation } from '@/stores/unansweredConfirmation';

import { usePreviousOrder } from './usePreviousOrder';

/** Warns that confirming `quoteId` would add to an order whose confirmation got no response. */
export function PreviousOrderNotice({ quoteId }: { quoteId: string }) {
  const { t } = useTranslation('ordering');
  const navigation = useCustomerNavigation();
  const order = usePreviousOrder(quoteId);

  function openTracking(orderId: string) {
    setUnansweredConfirmation(null);
    navigation.reset(buildTrackingState(orderId));
  }

  if (order === null) return null;
  if (order === 'unknown') return <Notice tone="warning" message={t('previousOrder.unknown')} />;
  return (
    <Notice
      tone="warning"
      message={t('previousOrder.confirmed', { reference: order.orderReference })}
      action={{ label: t('previousOrder.open'), onPress: () => openTracking(order.id) }}
    />
  );
}
