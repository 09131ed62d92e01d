import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type IncidentKind,
  type OrderState,
  reportIncident,
  resolveIncident,
} from '@/api/generated';
import { zIncidentKind } from '@/api/generated/zod.gen';
import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';

import type { OrderDialogProps } from '../orderAction';
import { ButtonRow } from '../Section';
import { OrderReasonDialog } from './OrderReasonDialog';
import { useBaseOrder } from './useBaseOrder';

/** The kinds that the server accepts in one state only. */
const REQUIRED_STATES: Partial<Record<IncidentKind, OrderState>> = {
  customer_absent: 'arrived',
  handover_failed: 'in_progress',
};

interface OpenIncidentDialogProps extends OrderDialogProps {
  /** Set when the incident is the first step of a cancellation; called instead of `onClose`. */
  onContinueToCancel?: () => void;
}

export function OpenIncidentDialog({
  order,
  onClose,
  onContinueToCancel,
}: OpenIncidentDialogProps) {
  const { t } = useTranslation('support');
  const state = useBaseOrder(order, onContinueToCancel ?? onClose);
  const [kind, setKind] = useState<IncidentKind>('other');
  const { baseOrder } = state;
  const kinds = zIncidentKind.options.filter(
    (option) =>
      (REQUIRED_STATES[option] ?? baseOrder.state) === baseOrder.state &&
      (option !== 'parcel_problem' || baseOrder.parcelSize !== null) &&
      (option !== 'handover_failed' || baseOrder.type === 'child' || baseOrder.parcelSize !== null),
  );
  return (
    <OrderReasonDialog
      state={state}
      title={t('incident.open.title')}
      submitLabel={t(onContinueToCancel ? 'incident.open.submitToCancel' : 'incident.open.submit')}
      successMessage={t('incident.open.done')}
      isReasonOptional
      sendRequest={({ path, reason }) =>
        reportIncident({ path, body: { kind, note: reason || null } })
      }
      onClose={onClose}
    >
      {onContinueToCancel && <Notice message={t('cancel.needsIncident')} />}
      <ButtonRow>
        {kinds.map((option) => (
          <Chip
            key={option}
            label={t(`incident.kinds.${option}`)}
            isSelected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </ButtonRow>
    </OrderReasonDialog>
  );
}

/** Closes the incident and lets the order continue; `CancelDialog` handles the other outcome. */
export function ResolveIncidentDialog({ order, onClose }: OrderDialogProps) {
  const { t } = useTranslation('support');
  const state = useBaseOrder(order, onClose);
  const { incident, endedAt } = state.baseOrder;
  return (
    <OrderReasonDialog
      state={state}
      title={t('incident.resolve.action')}
      submitLabel={t('incident.resolve.submit')}
      successMessage={t('incident.resolve.done')}
      isSubmitDisabled={incident === null}
      sendRequest={({ path, ...values }) =>
        resolveIncident({ path, body: { ...values, outcome: 'continue' } })
      }
      onClose={onClose}
    >
      {incident ? (
        <Text color="textSecondary">
          {t(endedAt ? 'incident.resolve.endedMessage' : 'incident.resolve.message')}
        </Text>
      ) : (
        <Notice tone="warning" message={t('incident.resolve.obsolete')} />
      )}
    </OrderReasonDialog>
  );
}
