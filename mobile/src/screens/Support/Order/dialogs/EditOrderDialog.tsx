import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode, getFieldErrors } from '@/api/errors';
import { editOrder } from '@/api/generated';
import { zOrderType } from '@/api/generated/zod.gen';
import { Notice } from '@/components/Notice';
import { ScheduleField } from '@/components/order/ScheduleField';
import { NoteField, TripFields } from '@/components/order/TripFields';
import { createTripSchema, useTripForm } from '@/components/order/tripSchema';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSubmit } from '@/hooks/useSubmit';
import { type AddressField, type OrderDraft } from '@/stores/orderDraft';
import { spacing } from '@/theme';
import { isSameJson } from '@/utils/isSameJson';
import { formatCents } from '@/utils/money';

import { ActionDialog } from '../../components/ActionDialog';
import { FieldCaption } from '../../components/FieldCaption';
import type { OrderDialogProps } from '../orderAction';
import { ConflictNotice } from './ConflictNotice';
import { EditAddressField } from './EditAddressField';
import { buildTrip, createEditDraft, rebaseDraft, replacesHandoverCode } from './editDraft';
import { EditPrice } from './EditPrice';
import { useBaseOrder } from './useBaseOrder';
import { useEditPreview } from './useEditPreview';

export function EditOrderDialog({ order, onClose }: OrderDialogProps) {
  const { t } = useTranslation(['support', 'common']);
  const state = useBaseOrder(order, onClose);
  const { baseOrder, hasConflict } = state;
  const { lockedFields, scheduledAt, endedAt } = baseOrder;
  const isTimeLocked = lockedFields.includes('scheduledAt');
  const baseDraft = createEditDraft(baseOrder);
  const form = useTripForm(baseDraft, scheduledAt);
  const { control } = form;
  const draft = useWatch({ control }) as OrderDraft;
  const typeField = useController({ control, name: 'type' }).field;

  const isChanged = !isSameJson(buildTrip(draft), buildTrip(baseDraft));
  const isValid = createTripSchema(scheduledAt).safeParse(draft).success;
  const trip = isChanged && isValid && !hasConflict ? buildTrip(draft) : null;
  const preview = useEditPreview(baseOrder, trip);
  const isHandoverCodeReplaced = trip !== null && replacesHandoverCode(baseOrder, trip);
  const totalCents = preview.data?.totalCents;
  // An invalid form stays submittable, since submitting it is what shows its errors.
  const isSubmitDisabled = hasConflict || !isChanged || (isValid && totalCents === undefined);

  const submission = useSubmit(form, async () => {
    if (!trip || totalCents === undefined) return;
    const body = { trip, version: baseOrder.version, expectedTotalCents: totalCents };
    try {
      await state.saveChange(
        () => editOrder({ path: { order_id: order.id }, body }),
        t('edit.done', { reference: order.orderReference }),
      );
    } catch (error) {
      if (getErrorCode(error) === 'card_declined') {
        return form.setError('root', { message: t('edit.cardDeclined') });
      }
      if (getErrorCode(error) === 'price_changed') await preview.refetch();
      throw error;
    }
  });

  function acceptCurrentOrder() {
    form.reset(rebaseDraft(draft, baseOrder, order));
    state.acceptCurrentOrder();
  }

  function renderAddressField(name: AddressField) {
    return (
      <EditAddressField
        control={control}
        name={name}
        near={baseOrder.pickup}
        isLocked={lockedFields.includes(name)}
        autoFocus={name === (lockedFields.includes('pickup') ? 'dropoff' : 'pickup')}
        previewError={getFieldErrors(preview.error)[name]}
        onSubmit={() => !isSubmitDisabled && submission.submit()}
      />
    );
  }

  const changeStatus = isValid ? 'changed' : 'incomplete';
  return (
    <ActionDialog
      title={t('edit.title', { reference: order.orderReference })}
      submitLabel={
        totalCents === undefined
          ? t('common:actions.save')
          : t('edit.submit', { amount: formatCents(totalCents) })
      }
      submission={submission}
      isDirty={isChanged}
      isSubmitDisabled={isSubmitDisabled}
      width={920}
      onClose={onClose}
    >
      <View style={styles.columns}>
        <View style={styles.form}>
          {renderAddressField('pickup')}
          {draft.type !== 'tour' && renderAddressField('dropoff')}
          <View style={styles.schedule}>
            <ScheduleField control={control} disabled={isTimeLocked} />
            {isTimeLocked && <FieldCaption>{t('edit.timeLocked')}</FieldCaption>}
          </View>
          <SegmentedControl
            label={t('edit.type')}
            options={zOrderType.options.map((value) => ({
              value,
              label: t(`common:orderTypeShort.${value}`),
            }))}
            value={typeField.value}
            onChange={typeField.onChange}
            disabled={lockedFields.includes('type')}
          />
          <TripFields control={control} />
          <NoteField control={control} />
        </View>
        <View style={styles.summary}>
          <ConflictNotice state={state} onAccept={acceptCurrentOrder} />
          {isHandoverCodeReplaced && <Notice tone="warning" message={t('edit.newHandoverCode')} />}
          {endedAt !== null && <Notice tone="warning" message={t('order.ended')} />}
          {!hasConflict && endedAt === null && (
            <EditPrice
              order={baseOrder}
              preview={preview}
              status={isChanged ? changeStatus : 'unchanged'}
            />
          )}
        </View>
      </View>
    </ActionDialog>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.xxl },
  form: { flex: 3, gap: spacing.md },
  schedule: { gap: spacing.xs },
  summary: { flex: 2, gap: spacing.md },
});
