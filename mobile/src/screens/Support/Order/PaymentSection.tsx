import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderPaymentsView, RefundView, SupportOrder } from '@/api/generated';
import { getOrderPaymentsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { PriceLines } from '@/components/order/PriceLines';
import { QueryState } from '@/components/QueryState';
import { Skeleton } from '@/components/Skeleton';
import type { Tone } from '@/components/tones';
import { ReceiptList } from '@/screens/Customer/Orders/ReceiptList';
import { formatCents } from '@/utils/money';

import { liveQueryOptions } from '../liveQueries';
import { BillActions } from '../Payments/BillActions';
import { RefundDialog } from '../Payments/RefundDialog';
import { DetailRow, Section } from './Section';

const refundTones: Record<RefundView['status'], Tone> = {
  pending: 'warning',
  succeeded: 'accent',
  failed: 'danger',
};

function BillDetails({ order, payments }: { order: SupportOrder; payments: OrderPaymentsView }) {
  const { t } = useTranslation('support');
  const [isRefunding, setIsRefunding] = useState(false);
  const { bill, refunds, refundableCents } = payments;
  const isUnpaid = bill.status === 'flagged' || (bill.status === 'due' && bill.failureCount > 0);
  const isDeclined = bill.status === 'open' && order.needsCardUpdate;
  const amount = formatCents(bill.chargedCents ?? bill.amountCents ?? order.totalCents);
  const captions = [
    order.state === 'cancelled' && order.cancellationFeeCents && t('cancel.fee'),
    isUnpaid && t('payments.failureCount', { count: bill.failureCount }),
  ];
  return (
    <>
      <DetailRow
        title={isDeclined ? t('payment.declined') : t(`payment.status.${bill.status}`, { amount })}
        caption={captions.filter(Boolean).join(' · ')}
      >
        {refundableCents > 0 && (
          <Button
            label={t('refund.action')}
            variant="tonal"
            size="small"
            onPress={() => setIsRefunding(true)}
          />
        )}
      </DetailRow>
      {isUnpaid && <BillActions bill={bill} />}
      {refunds.map((refund) => (
        <DetailRow
          key={refund.id}
          title={t('refund.row', { amount: formatCents(refund.amountCents) })}
          caption={refund.reason}
        >
          <Badge label={t(`refund.status.${refund.status}`)} tone={refundTones[refund.status]} />
        </DetailRow>
      ))}
      {isRefunding && <RefundDialog payments={payments} onClose={() => setIsRefunding(false)} />}
    </>
  );
}

export function PaymentSection({ order }: { order: SupportOrder }) {
  const { t } = useTranslation('support');
  const path = { order_id: order.id };
  const paymentsQuery = useQuery({ ...getOrderPaymentsOptions({ path }), ...liveQueryOptions });
  return (
    <Section title={t('payment.title')}>
      <PriceLines lines={order.lines} discount={order.discount} totalCents={order.totalCents} />
      <QueryState query={paymentsQuery} skeleton={<Skeleton />}>
        {(payments) => <BillDetails order={order} payments={payments} />}
      </QueryState>
      {Boolean(order.chargedCents) && <ReceiptList orderId={order.id} />}
    </Section>
  );
}
