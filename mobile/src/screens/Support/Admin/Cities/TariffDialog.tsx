import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type CityTariff, type StaffCity, updateCityTariff } from '@/api/generated';
import { zTariffRates } from '@/api/generated/zod.gen';
import { showToast } from '@/components/Toast';
import { useSubmit } from '@/hooks/useSubmit';
import { formatNumber } from '@/utils/locale';
import { formatEuroInput } from '@/utils/money';

import { ActionDialog } from '../../components/ActionDialog';
import { FieldCaption } from '../../components/FieldCaption';
import { FieldRow } from '../components/FieldRow';
import { FormNumberField } from '../components/formFields';
import { createNumberSchema } from '../numberFields';
import { refreshCityQueries } from './cityCache';

const { shape } = zTariffRates;

const tariffSchema = z.object({
  baseCents: createNumberSchema('amount', shape.baseCents),
  perKmCents: createNumberSchema('amount', shape.perKmCents),
  perMinCents: createNumberSchema('amount', shape.perMinCents),
  tourPer30Cents: createNumberSchema('amount', shape.tourPer30Cents),
  minCents: createNumberSchema('amount', shape.minCents),
  bookingFeeCents: createNumberSchema('amount', shape.bookingFeeCents),
  vatBasisPoints: createNumberSchema('percent', shape.vatBasisPoints),
});

type AmountName = Exclude<keyof z.input<typeof tariffSchema>, 'vatBasisPoints'>;

function getFormValues(tariff: CityTariff): z.input<typeof tariffSchema> {
  return {
    baseCents: formatEuroInput(tariff.baseCents),
    perKmCents: formatEuroInput(tariff.perKmCents),
    perMinCents: formatEuroInput(tariff.perMinCents),
    tourPer30Cents: formatEuroInput(tariff.tourPer30Cents),
    minCents: formatEuroInput(tariff.minCents),
    bookingFeeCents: formatEuroInput(tariff.bookingFeeCents),
    vatBasisPoints: formatNumber(tariff.vatBasisPoints / 100),
  };
}

interface TariffDialogProps {
  city: StaffCity;
  tariff: CityTariff;
  onClose: () => void;
}

export function TariffDialog({ city, tariff, onClose }: TariffDialogProps) {
  const { t } = useTranslation(['admin', 'common']);
  const names = { city: city.name, type: t(`common:orderType.${tariff.type}`) };
  const form = useForm({
    resolver: zodResolver(tariffSchema),
    defaultValues: getFormValues(tariff),
  });
  const submission = useSubmit(form, async (body) => {
    await updateCityTariff({ path: { city_id: city.id, order_type: tariff.type }, body });
    await refreshCityQueries(city.id);
    showToast(t('tariffs.saved', names));
    onClose();
  });
  const fieldProps = { control: form.control, onSubmitEditing: submission.submit };

  function renderAmountField(name: AmountName, texts?: { label?: string; hint?: string }) {
    return (
      <FormNumberField
        {...fieldProps}
        name={name}
        unit="€"
        label={t(`tariffs.${name}`)}
        {...texts}
      />
    );
  }

  return (
    <ActionDialog
      title={t('tariffs.dialogTitle', names)}
      submitLabel={t('common:actions.save')}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      {tariff.type === 'tour' ? (
        <FieldRow>
          {renderAmountField('tourPer30Cents')}
          {renderAmountField('baseCents', { label: t('tariffs.cancellationFee') })}
        </FieldRow>
      ) : (
        <>
          <FieldRow>
            {renderAmountField('baseCents', { hint: t('tariffs.baseHint') })}
            {renderAmountField('minCents')}
          </FieldRow>
          <FieldRow>
            {renderAmountField('perKmCents')}
            {renderAmountField('perMinCents')}
          </FieldRow>
        </>
      )}
      <FieldRow>
        {renderAmountField('bookingFeeCents')}
        <FormNumberField {...fieldProps} name="vatBasisPoints" unit="%" label={t('tariffs.vat')} />
      </FieldRow>
      <FieldCaption>{t('tariffs.notice')}</FieldCaption>
    </ActionDialog>
  );
}
