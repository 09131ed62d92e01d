import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeOrderState, resolveIncident } from '@/api/generated';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { formatCents } from '@/utils/money';

import type { OrderDialogProps } from '../orderAction';
import { DetailRow } from '../Section';
import { OrderReasonDialog } from './OrderReasonDialog';
import { useBaseOrder } from './useBaseOrder';

export function CancelDialog({ order, onClose }: OrderDialogProps) {
  const { t } = useTranslation('support');
  const state = useBaseOrder(order, onClose);
  const [isFeeWaived, setIsFeeWaived] = useState(false);
  const { orderReference, cancellationFeeCents, incident, endedAt } = state.baseOrder;
  const isCancellable = endedAt === null && cancellationFeeCents !== null;
  const feeCents = isFeeWaived || !isCancellable ? 0 : cancellationFeeCents;
  const amount = formatCents(feeCents);

  return (
    <OrderReasonDialog
      state={state}
      title={t('cancel.title', { reference: orderReference })}
      hint={t('cancel.hint')}
      suggestions={[t('cancel.reasons.customer'), t('cancel.reasons.noDriver')]}
      submitLabel={feeCents > 0 ? t('cancel.submitWithFee', { amount }) : t('cancel.submitFree')}
      successMessage={t('cancel.done', { reference: orderReference })}
      isDestructive
      isSubmitDisabled={!isCancellable}
      sendRequest={({ path, ...values }) => {
        const body = { ...values, waiveFee: isFeeWaived };
        return incident
          ? resolveIncident({ path, body: { ...body, outcome: 'cancel' } })
          : changeOrderState({ path, body: { ...body, state: 'cancelled' } });
      }}
      onClose={onClose}
    >
      {isCancellable ? (
        <Card>
          <DetailRow
            title={t('cancel.fee')}
            caption={t(feeCents > 0 ? 'cancel.feeCharged' : 'cancel.feeFree')}
          >
            <Text testID="cancellation-fee" variant="title" isTabular>
              {amount}
            </Text>
          </DetailRow>
        </Card>
      ) : (
        <Notice tone="warning" message={t(endedAt ? 'order.ended' : 'cancel.needsIncident')} />
      )}
      {isCancellable && cancellationFeeCents > 0 && (
        <Switch label={t('cancel.waiveFee')} value={isFeeWaived} onValueChange={setIsFeeWaived} />
      )}
    </OrderReasonDialog>
  );
}
