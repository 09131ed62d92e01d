import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { type DiscountCodeUsage, updateDiscountCode } from '@/api/generated';
import { listDiscountCodesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/ConfirmDialog';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useHasPassed } from '@/hooks/useHasPassed';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/dates';
import { formatNumber } from '@/utils/locale';

import { ProgressBar } from '../components/ProgressBar';
import { refreshQueries } from '../queries';
import { buildEndedDiscount } from './discountSchema';

const statusTones = {
  active: 'accent',
  scheduled: 'neutral',
  exhausted: 'warning',
  ended: 'neutral',
} as const;

interface CellProps {
  discount: DiscountCodeUsage;
}

function useDiscountStatus(discount: DiscountCodeUsage): keyof typeof statusTones {
  const hasStarted = useHasPassed(discount.validFrom);
  const hasEnded = useHasPassed(discount.validTo);
  if (hasEnded) return 'ended';
  if (!hasStarted) return 'scheduled';
  return discount.usedCount < discount.maxUses ? 'active' : 'exhausted';
}

export function StatusCell({ discount }: CellProps) {
  const { t } = useTranslation('admin');
  const status = useDiscountStatus(discount);
  return <Badge label={t(`discounts.statuses.${status}`)} tone={statusTones[status]} />;
}

export function ValidityCell({ discount }: CellProps) {
  const { t } = useTranslation('admin');
  return (
    <>
      <Text variant="label">{t('discounts.since', { date: formatDate(discount.validFrom) })}</Text>
      <Text variant="label">{t('discounts.until', { date: formatDate(discount.validTo) })}</Text>
    </>
  );
}

export function UsageCell({ discount: { usedCount, maxUses } }: CellProps) {
  const { t } = useTranslation('admin');
  return (
    <View style={styles.usage}>
      <Text variant="label">
        {t('discounts.usageCount', {
          usedCount: formatNumber(usedCount),
          maxUses: formatNumber(maxUses),
        })}
      </Text>
      <ProgressBar ratio={usedCount / maxUses} />
    </View>
  );
}

export function ActionsCell({ discount, onEdit }: CellProps & { onEdit: () => void }) {
  const { t } = useTranslation(['admin', 'common']);
  const { id, code } = discount;
  const hasEnded = useHasPassed(discount.validTo);
  const endMutation = useMutation({
    mutationFn: () =>
      updateDiscountCode({ path: { discount_code_id: id }, body: buildEndedDiscount(discount) }),
    onSuccess: async () => {
      await refreshQueries(listDiscountCodesQueryKey());
      showToast(t('discounts.ended', { code }));
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  async function confirmEnd() {
    const isConfirmed = await confirmAction({
      title: t('discounts.endTitle', { code }),
      message: t('discounts.endMessage'),
      confirmLabel: t('discounts.endSubmit'),
      isDestructive: true,
    });
    if (isConfirmed) endMutation.mutate();
  }

  return (
    <View style={styles.actions}>
      {!hasEnded && (
        <Button
          label={t('discounts.end')}
          aria-label={t('discounts.endCode', { code })}
          variant="danger"
          size="small"
          disabled={endMutation.isPending}
          onPress={confirmEnd}
        />
      )}
      <Button
        label={t('common:actions.edit')}
        aria-label={t('discounts.editCode', { code })}
        variant="secondary"
        size="small"
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  usage: { width: '100%', maxWidth: 160 },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
