import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  createDiscountCode,
  type DiscountCodeInput,
  type DiscountCodeUsage,
  updateDiscountCode,
} from '@/api/generated';
import { listDiscountCodesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { FormTextField } from '@/components/FormField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Switch } from '@/components/Switch';
import { showToast } from '@/components/Toast';
import { useSubmit } from '@/hooks/useSubmit';

import { ActionDialog } from '../../components/ActionDialog';
import { FieldCaption } from '../../components/FieldCaption';
import { FieldRow } from '../components/FieldRow';
import { FormDateField, FormNumberField } from '../components/formFields';
import { refreshQueries } from '../queries';
import { type DiscountFormValues, discountSchema, getDiscountFormValues } from './discountSchema';

const DIALOG_WIDTH = 560;
const DISCOUNT_KINDS = ['percent', 'amount'] as const;

interface DiscountDialogProps {
  /** The code to edit; without it, the dialog creates one. */
  discount?: DiscountCodeUsage;
  onClose: () => void;
}

export function DiscountDialog({ discount, onClose }: DiscountDialogProps) {
  const { t } = useTranslation(['admin', 'common']);
  const form = useForm<DiscountFormValues, unknown, DiscountCodeInput>({
    resolver: zodResolver(discountSchema),
    defaultValues: getDiscountFormValues(discount),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const submission = useSubmit(form, async (body) => {
    if (discount) await updateDiscountCode({ path: { discount_code_id: discount.id }, body });
    else await createDiscountCode({ body });
    await refreshQueries(listDiscountCodesQueryKey());
    showToast(t('discounts.saved', { code: body.code }));
    onClose();
  });
  const fieldProps = { control, onSubmitEditing: submission.submit };

  return (
    <ActionDialog
      title={discount ? t('discounts.editCode', { code: discount.code }) : t('discounts.create')}
      submitLabel={t(discount ? 'common:actions.save' : 'discounts.createSubmit')}
      width={DIALOG_WIDTH}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        {...fieldProps}
        name="code"
        label={t('discounts.code')}
        autoFocus={!discount}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FieldRow>
        <SegmentedControl
          label={t('discounts.kind')}
          options={DISCOUNT_KINDS.map((value) => ({ value, label: t(`discounts.${value}`) }))}
          value={kind}
          onChange={(value) => form.setValue('kind', value, { shouldDirty: true })}
        />
        <FormNumberField
          key={kind}
          {...fieldProps}
          name={kind === 'percent' ? 'percentOff' : 'amountOffCents'}
          unit={kind === 'percent' ? '%' : '€'}
          label={t('discounts.discount')}
        />
      </FieldRow>
      <FieldRow>
        <FormDateField
          control={control}
          name="validFrom"
          mode="datetime"
          label={t('discounts.validFrom')}
        />
        <FormDateField
          control={control}
          name="validTo"
          mode="datetime"
          label={t('discounts.validTo')}
        />
      </FieldRow>
      <FormNumberField {...fieldProps} name="maxUses" label={t('discounts.maxUses')} />
      <Controller
        control={control}
        name="onePerCustomer"
        render={({ field: { value, onChange } }) => (
          <Switch label={t('discounts.onePerCustomer')} value={value} onValueChange={onChange} />
        )}
      />
      {discount && <FieldCaption>{t('discounts.editNotice')}</FieldCaption>}
    </ActionDialog>
  );
}
