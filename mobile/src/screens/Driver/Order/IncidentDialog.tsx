import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import type { DriverOrder, IncidentKind } from '@/api/generated';
import { zIncidentKind } from '@/api/generated/zod.gen';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FieldError } from '@/components/FieldError';
import { FormTextField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { isParcelType, MAX_NOTE_LENGTH } from '@/components/order/tripSchema';
import { SubmitButton } from '@/components/SubmitButton';
import { useSubmit } from '@/hooks/useSubmit';
import { sendIncident } from '@/shift/stepSender';
import { spacing } from '@/theme';
import { callPhone } from '@/utils/callPhone';

import { IncidentOption } from './IncidentOption';
import { useSupportContacts } from './useSupportContacts';

const EMERGENCY_PHONE = '112';

const incidentSchema = z.object({
  kind: zIncidentKind,
  note: z.string().trim().max(MAX_NOTE_LENGTH, 'too_long'),
});

/** A child's failed hand-over has its own sheet, which the code dialog leads to. */
function listIncidentKinds({ state, type }: DriverOrder): IncidentKind[] {
  const isParcel = isParcelType(type);
  return [
    ...(state === 'arrived' ? (['customer_absent'] as const) : []),
    ...(state === 'in_progress' && isParcel ? (['handover_failed'] as const) : []),
    ...(isParcel ? (['parcel_problem'] as const) : []),
    'vehicle_problem',
    'accident',
    'other',
  ];
}

interface IncidentDialogProps {
  order: DriverOrder;
  isVisible: boolean;
  onClose: () => void;
}

/** Stays mounted while hidden, so that closing it keeps what was typed. */
export function IncidentDialog({ order, isVisible, onClose }: IncidentDialogProps) {
  const { t } = useTranslation(['driver', 'common']);
  const [support] = useSupportContacts();
  const form = useForm({ defaultValues: { note: '' }, resolver: zodResolver(incidentSchema) });
  const { field: kindField, fieldState } = useController({ control: form.control, name: 'kind' });
  const submission = useSubmit(form, async ({ kind, note }) => {
    await sendIncident(order, { kind, note: note || null });
    onClose();
    form.reset();
  });

  const footer = (
    <>
      <SubmitButton label={t('incident.submit')} submission={submission} />
      {support && (
        <Button
          variant="text"
          size="small"
          icon="headset"
          label={t('common:actions.callSupport')}
          onPress={() => callPhone(support.phone)}
        />
      )}
    </>
  );

  return (
    <Dialog isVisible={isVisible} title={t('incident.title')} onClose={onClose} footer={footer}>
      <View role="radiogroup" aria-label={t('incident.title')} style={styles.options}>
        {listIncidentKinds(order).map((kind) => (
          <IncidentOption
            key={kind}
            kind={kind}
            availableAt={kind === 'customer_absent' ? order.absenceReportableAt : null}
            isSelected={kind === kindField.value}
            onSelect={() => kindField.onChange(kind)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error && t('incident.kindRequired')} />
      {kindField.value === 'accident' && (
        <Notice
          tone="danger"
          message={t('incident.emergency')}
          action={{ label: t('incident.callEmergency'), onPress: () => callPhone(EMERGENCY_PHONE) }}
        />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t('incident.note')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
