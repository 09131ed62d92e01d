import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CustomerOrder, PriceLine } from '@/api/generated';
import { Card } from '@/components/Card';
import { AmountRow, PriceLines } from '@/components/order/PriceLines';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { isChargePending } from './orderQueries';

/** An order that was not carried out is billed its cancellation fee, if any, instead of its price. */
function getBilledLines({ state, lines, cancellationFeeCents }: CustomerOrder): PriceLine[] {
  if (state !== 'cancelled' && state !== 'no_driver') return lines;
  if (!cancellationFeeCents) return [];
  return [{ kind: 'cancellation_fee', amountCents: cancellationFeeCents }];
}

export function PaymentSummary({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation(['orders', 'tracking']);
  const { chargedCents, refundedCents } = order;
  const lines = getBilledLines(order);

  function getRemark(): string | null {
    if (lines.length === 0) return t('tracking:subtitle.notCharged');
    if (order.endedAt === null) return t('detail.onCompletion');
    return isChargePending(order) ? t('detail.pending') : null;
  }
  const remark = getRemark();

  return (
    <>
      <SectionTitle>{t('detail.payment')}</SectionTitle>
      <Card style={styles.card} testID="payment-summary">
        {lines.length > 0 && (
          <PriceLines
            lines={lines}
            discount={order.discount}
            totalCents={chargedCents ?? lines.reduce((sum, line) => sum + line.amountCents, 0)}
            totalLabel={chargedCents ? t('detail.charged') : undefined}
          />
        )}
        {refundedCents > 0 && (
          <AmountRow label={t('detail.refunded')} amountCents={-refundedCents} color="accent" />
        )}
        {remark !== null && (
          <Text variant="label" color="textSecondary">
            {remark}
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
