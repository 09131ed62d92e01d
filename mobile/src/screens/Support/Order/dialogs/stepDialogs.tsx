import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeOrderState } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatCents } from '@/utils/money';

import type { OrderDialogProps } from '../orderAction';
import { getSupportStep } from '../supportStep';
import { OrderReasonDialog } from './OrderReasonDialog';
import { useBaseOrder } from './useBaseOrder';

export function RemoveDriverDialog({ order, onClose }: OrderDialogProps) {
  const { t } = useTranslation('support');
  const state = useBaseOrder(order, onClose);
  const name = state.baseOrder.driver?.firstName;
  return (
    <OrderReasonDialog
      state={state}
      title={t('driver.remove.submit')}
      submitLabel={t('driver.remove.submit')}
      successMessage={t('driver.remove.done')}
      isReasonOptional
      isDestructive
      isSubmitDisabled={name === undefined}
      sendRequest={({ path, reason, version }) =>
        changeOrderState({ path, body: { state: 'requested', reason: reason || null, version } })
      }
      onClose={onClose}
    >
      <Text color="textSecondary">
        {name === undefined ? t('driver.remove.noDriver') : t('driver.remove.message', { name })}
      </Text>
    </OrderReasonDialog>
  );
}

/** Makes the driver's next step without its code. */
export function StepDialog({ order, onClose }: OrderDialogProps) {
  const { t } = useTranslation('support');
  const state = useBaseOrder(order, onClose);
  // Fixed at opening: if the driver starts the order meanwhile, Start must not become Complete.
  const [step] = useState(() => getSupportStep(order));
  if (!step) return null;
  const isObsolete = getSupportStep(state.baseOrder)?.state !== step.state;
  return (
    <OrderReasonDialog
      state={state}
      title={t(`step.${step.name}.action`)}
      hint={t(`step.${step.name}.hint`)}
      submitLabel={t(`step.${step.name}.submit`)}
      successMessage={t(`step.${step.name}.done`)}
      isSubmitDisabled={isObsolete}
      sendRequest={({ path, ...values }) =>
        changeOrderState({ path, body: { ...values, state: step.state } })
      }
      onClose={onClose}
    >
      {isObsolete ? (
        <Notice tone="warning" message={t('step.obsolete')} />
      ) : (
        <Text color="textSecondary">
          {t(`step.${step.name}.message`, { amount: formatCents(state.baseOrder.totalCents) })}
        </Text>
      )}
    </OrderReasonDialog>
  );
}
