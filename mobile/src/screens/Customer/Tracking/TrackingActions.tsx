import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CustomerOrder } from '@/api/generated';
import { Button } from '@/components/Button';
import type { OrderStage } from '@/components/order/orderStage';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { useCustomerNavigation } from '@/navigation/types';
import { sizes, spacing } from '@/theme';

import { OrderAgainButton } from '../Orders/OrderAgainButton';
import { CancellationDialog } from './CancellationDialog';
import { useSupportCall } from './useSupportCall';

interface TrackingActionsProps {
  order: CustomerOrder;
  stage: OrderStage;
}

const secondaryButtonProps = { variant: 'secondary', size: 'small' } as const;

function PrimaryAction({ order, stage }: TrackingActionsProps) {
  const { t } = useTranslation(['tracking', 'common']);
  const navigation = useCustomerNavigation();
  switch (stage) {
    case 'cardUpdate':
      return <Button label={t('payment.updateCard')} onPress={() => navigation.navigate('Card')} />;
    case 'completed':
      return <Button label={t('common:actions.done')} onPress={() => navigation.popTo('Home')} />;
    case 'cancelled':
    case 'no_driver':
      return <OrderAgainButton order={order} />;
    default:
      return null;
  }
}

export function TrackingActions({ order, stage }: TrackingActionsProps) {
  const { t } = useTranslation('tracking');
  const navigation = useCustomerNavigation();
  const supportCall = useSupportCall();
  const isSmallScreen = useIsSmallScreen();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isOpen = order.endedAt === null;
  const hasReceipt = stage === 'completed' || (!isOpen && Boolean(order.cancellationFeeCents));

  return (
    <>
      <PrimaryAction order={order} stage={stage} />
      <View style={styles.row}>
        {isOpen && (
          <Button
            label={t('actions.cancelOrChange')}
            onPress={() => setIsDialogOpen(true)}
            style={styles.button}
            {...secondaryButtonProps}
          />
        )}
        {hasReceipt && (
          <Button
            label={t('actions.viewDetail')}
            onPress={() => navigation.popTo('OrderDetail', { orderId: order.id })}
            style={styles.button}
            {...secondaryButtonProps}
          />
        )}
        <Button
          icon={isSmallScreen ? undefined : 'headset'}
          label={t('actions.callSupport')}
          style={styles.button}
          {...secondaryButtonProps}
          {...supportCall}
        />
      </View>
      {isDialogOpen && isOpen && (
        <CancellationDialog order={order} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.iconButton,
    paddingHorizontal: spacing.sm,
  },
});
