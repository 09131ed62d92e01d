import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { type BillView, writeOffBill } from '@/api/generated';
import { retryBillMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { spacing } from '@/theme';
import { formatCents } from '@/utils/money';

import { ReasonDialog } from '../components/ReasonDialog';
import { refreshOrder } from '../liveQueries';

/** Retry for any unpaid bill, and write-off for a flagged one. */
export function BillActions({ bill }: { bill: BillView }) {
  const { t } = useTranslation('support');
  const [isWritingOff, setIsWritingOff] = useState(false);
  const path = { order_id: bill.orderId };
  const values = { reference: bill.orderReference, amount: formatCents(bill.amountCents ?? 0) };

  const retry = useMutation({
    ...retryBillMutation(),
    // A refetch during the request may already bring the incremented count.
    onMutate: () => ({ previousFailureCount: bill.failureCount }),
    onSuccess({ status, failureCount }, _variables, { previousFailureCount }) {
      if (status === 'paid') showToast(t('retry.paid', values));
      else if (failureCount > previousFailureCount) showToast(t('retry.declined'), 'error');
      else showToast(t('retry.pending'), 'error');
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
    onSettled: () => refreshOrder(bill.orderId),
  });

  async function writeOff(reason: string) {
    await writeOffBill({ path, body: { reason } });
    showToast(t('writeOff.done', values));
    setIsWritingOff(false);
    await refreshOrder(bill.orderId);
  }

  return (
    <View style={styles.actions}>
      <Button
        label={t('retry.action')}
        variant="tonal"
        size="small"
        isLoading={retry.isPending}
        onPress={() => retry.mutate({ path })}
      />
      {bill.status === 'flagged' && (
        <Button
          label={t('writeOff.action')}
          variant="danger"
          size="small"
          onPress={() => setIsWritingOff(true)}
        />
      )}
      {isWritingOff && (
        <ReasonDialog
          title={t('writeOff.title', values)}
          submitLabel={t('writeOff.submit', values)}
          isDestructive
          onSubmit={writeOff}
          onClose={() => setIsWritingOff(false)}
        >
          <Text color="textSecondary">{t('writeOff.message', values)}</Text>
        </ReasonDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: spacing.sm } });
