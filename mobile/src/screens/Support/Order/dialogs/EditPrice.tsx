import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { SupportOrder } from '@/api/generated';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { describeTrip } from '@/components/order/describeTrip';
import { AmountRow, PriceLines } from '@/components/order/PriceLines';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';
import { formatCents } from '@/utils/money';

import type { useEditPreview } from './useEditPreview';

interface EditPriceProps {
  order: SupportOrder;
  preview: ReturnType<typeof useEditPreview>;
  status: 'unchanged' | 'incomplete' | 'changed';
}

export function EditPrice({ order, preview, status }: EditPriceProps) {
  const { t } = useTranslation(['support', 'common']);

  function renderContent() {
    if (status === 'incomplete') {
      return (
        <Text variant="label" color="textSecondary">
          {t('edit.incomplete')}
        </Text>
      );
    }
    if (status === 'unchanged') {
      return (
        <PriceLines lines={order.lines} discount={order.discount} totalCents={order.totalCents} />
      );
    }
    if (preview.error) {
      const action = { label: t('common:actions.retry'), onPress: () => void preview.refetch() };
      return <Notice tone="danger" message={getErrorMessage(preview.error)} action={action} />;
    }
    if (!preview.data) return <Skeleton height={160} />;
    const { lines, totalCents, distanceM, durationS } = preview.data;
    const differenceCents = totalCents - order.totalCents;
    const amount = formatCents(Math.abs(differenceCents));
    return (
      <>
        <Text variant="caption" color="textSecondary">
          {describeTrip({ distanceM, durationS })}
        </Text>
        <PriceLines lines={lines} discount={order.discount} totalCents={totalCents} />
        <AmountRow
          label={t('edit.previousTotal')}
          amountCents={order.totalCents}
          color="textSecondary"
        />
        {differenceCents > 0 && <Notice tone="warning" message={t('edit.raised', { amount })} />}
        {differenceCents < 0 && <Notice tone="accent" message={t('edit.lowered', { amount })} />}
        {differenceCents === 0 && <Notice tone="accent" message={t('edit.samePrice')} />}
      </>
    );
  }

  return (
    <Card testID="edit-price" aria-live="polite" style={styles.card}>
      <Text role="heading" weight="semibold">
        {t(status === 'unchanged' ? 'edit.currentPrice' : 'edit.newPrice')}
      </Text>
      {renderContent()}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
