import { useTranslation } from 'react-i18next';

import type { CustomerOrder } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { useCustomerNavigation } from '@/navigation/types';

import { describeHandover } from './describeHandover';

/** How an order ended: its hand-over, its cancellation reason, a failed charge. */
export function OutcomeNotices({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation('tracking');
  const navigation = useCustomerNavigation();
  const { handover, cancelReason, needsCardUpdate, endedAt } = order;
  return (
    <>
      {handover && (
        <Notice tone="accent" icon="shield-check-outline" {...describeHandover(handover)} />
      )}
      {cancelReason !== null && (
        <Notice icon="close-circle-outline" title={t('cancelReason')} message={cancelReason} />
      )}
      {needsCardUpdate && endedAt !== null && (
        <Notice
          tone="danger"
          title={t('status.cardUpdate')}
          message={t('payment.failed')}
          action={{ label: t('payment.updateCard'), onPress: () => navigation.navigate('Card') }}
        />
      )}
    </>
  );
}
