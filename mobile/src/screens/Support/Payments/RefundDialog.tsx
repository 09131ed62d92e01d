import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createRefund, type OrderPaymentsView } from '@/api/generated';
import { FormTextField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useSubmit } from '@/hooks/useSubmit';
import { i18n } from '@/i18n';
import { formatCents, formatEuroInput, parseEuros } from '@/utils/money';

import { ActionDialog } from '../components/ActionDialog';
import { reasonSchema } from '../components/ReasonDialog';
import { selectAllText } from '../components/selectAllText';
import { refreshOrder } from '../liveQueries';
import { createRefundId } from './refundId';

const MAX_AMOUNT_LENGTH = 12;

function createRefundSchema(refundableCents: number) {
  const invalidMessage = i18n.t('support:refund.invalidAmount');
  const tooLargeMessage = i18n.t('support:refund.tooLarge', {
    amount: formatCents(refundableCents),
  });
  return z.object({
    amountCents: z
      .string()
      .transform(parseEuros)
      .pipe(z.number(invalidMessage).min(1, invalidMessage).max(refundableCents, tooLargeMessage)),
    reason: reasonSchema,
  });
}

interface RefundDialogProps {
  payments: OrderPaymentsView;
  onClose: () => void;
}

export function RefundDialog({ payments, onClose }: RefundDialogProps) {
  const { t } = useTranslation('support');
  const { bill, refundableCents } = payments;
  // The idempotency key: a request repeated after a lost reply refunds nothing more.
  const [refundId, setRefundId] = useState(createRefundId);
  const form = useForm({
    defaultValues: { amountCents: formatEuroInput(refundableCents), reason: '' },
    resolver: zodResolver(createRefundSchema(refundableCents)),
  });
  const amountCents = parseEuros(useWatch({ control: form.control, name: 'amountCents' }));

  const submission = useSubmit(form, async (values) => {
    const { data: refund } = await createRefund({
      path: { order_id: bill.orderId },
      body: { id: refundId, ...values },
    }).finally(() => refreshOrder(bill.orderId));
    if (refund.status === 'failed') {
      setRefundId(createRefundId());
      return form.setError('root', { message: t('refund.failed') });
    }
    showToast(t(`refund.${refund.status}`, { amount: formatCents(refund.amountCents) }));
    onClose();
  });

  return (
    <ActionDialog
      title={t('refund.title', { reference: bill.orderReference })}
      submitLabel={
        amountCents ? t('refund.submit', { amount: formatCents(amountCents) }) : t('refund.action')
      }
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('refund.message')}</Text>
      <FormTextField
        control={form.control}
        name="amountCents"
        label={t('refund.amount')}
        hint={t('refund.amountHint', { amount: formatCents(refundableCents) })}
        inputMode="decimal"
        maxLength={MAX_AMOUNT_LENGTH}
        autoComplete="off"
        autoFocus
        onFocus={selectAllText}
        blurOnSubmit={false}
        onSubmitEditing={() => form.setFocus('reason')}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reason.label')}
        hint={t('reason.hint')}
        autoComplete="off"
        onSubmitEditing={submission.submit}
      />
    </ActionDialog>
  );
}
