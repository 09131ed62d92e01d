import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { translateFieldError } from '@/api/errors';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ScheduleField } from '@/components/order/ScheduleField';
import { TripFields } from '@/components/order/TripFields';
import { RouteCard } from '@/components/RouteCard';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { getServiceAreaError, useCities } from '@/location/cities';
import type { CustomerScreenProps } from '@/navigation/types';
import { useIsOffline } from '@/stores/connectivity';
import { type AddressField, type OrderDraft, useOrderDraftStore } from '@/stores/orderDraft';

import { OptionalFields } from './OptionalFields';
import { useDraftForm } from './useDraftForm';

/** These fields take no focus, so the form does not scroll to their errors. */
const unfocusableFields = [
  ['pickup', 'common:route.pickup'],
  ['dropoff', 'common:route.dropoff'],
  ['scheduledAt', 'schedule.label'],
] as const;

export function OrderFormScreen({ navigation }: CustomerScreenProps<'OrderForm'>) {
  const { t } = useTranslation(['ordering', 'common']);
  const isOffline = useIsOffline();
  const form = useDraftForm();
  const { control, formState } = form;
  const type = useOrderDraftStore(({ draft }) => draft.type);
  const pickup = useOrderDraftStore(({ draft }) => draft.pickup);
  const dropoff = useOrderDraftStore(({ draft }) => (type === 'tour' ? undefined : draft.dropoff));
  const outsideField = getServiceAreaError(useCities(), pickup, dropoff);
  const isBlocked = isOffline || outsideField !== null;

  function getAddressError(field: AddressField): string | undefined {
    if (field === outsideField) return translateFieldError('outside_service_area');
    const error = formState.errors[field];
    return error && translateFieldError(error.message);
  }

  function openQuote() {
    Keyboard.dismiss();
    navigation.navigate('Quote');
  }

  function reportUnfocusableError(errors: FieldErrors<OrderDraft>) {
    const field = unfocusableFields.find(([name]) => errors[name]);
    if (!field) return;
    const [name, labelKey] = field;
    const message = translateFieldError(errors[name]?.message);
    showToast(t('form.fieldError', { label: t(labelKey), message }), 'error');
  }

  function submitForm() {
    if (!isBlocked) void form.handleSubmit(openQuote, reportUnfocusableError)();
  }

  return (
    <Screen
      testID="order-form"
      title={t(`form.title.${type}`)}
      footer={<Button label={t('form.submit')} disabled={isBlocked} onPress={submitForm} />}
    >
      {isOffline && <Notice icon="cloud-off-outline" message={t('form.offline')} />}
      <RouteCard
        pickup={pickup?.address ?? null}
        dropoff={dropoff && dropoff.address}
        pickupPlaceholder={t('form.pickupPlaceholder')}
        dropoffPlaceholder={t('form.dropoffPlaceholder')}
        pickupError={getAddressError('pickup')}
        dropoffError={getAddressError('dropoff')}
        disabled={isOffline}
        onPressPickup={() => navigation.navigate('AddressSearch', { field: 'pickup' })}
        onPressDropoff={() => navigation.navigate('AddressSearch', { field: 'dropoff' })}
      />
      <ScheduleField control={control} disabled={isOffline} />
      <TripFields control={control} disabled={isOffline} />
      <OptionalFields control={control} disabled={isOffline} onSubmit={submitForm} />
    </Screen>
  );
}
