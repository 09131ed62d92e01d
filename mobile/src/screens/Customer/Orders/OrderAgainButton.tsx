import { useTranslation } from 'react-i18next';

import type { CustomerOrder } from '@/api/generated';
import { Button } from '@/components/Button';
import { useCustomerNavigation } from '@/navigation/types';
import { useIsOffline } from '@/stores/connectivity';
import { useOrderDraftStore } from '@/stores/orderDraft';

export function OrderAgainButton({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation('tracking');
  const navigation = useCustomerNavigation();
  const isOffline = useIsOffline();

  function openForm() {
    useOrderDraftStore.getState().loadOrder(order);
    navigation.navigate('OrderForm');
  }

  return (
    <Button icon="repeat" label={t('actions.orderAgain')} disabled={isOffline} onPress={openForm} />
  );
}
