import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { applyServerErrors, getErrorMessage } from '@/api/errors';
import type { SavedAddressKind, SavedAddressView } from '@/api/generated';
import { zSavedAddressKind } from '@/api/generated/zod.gen';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/ConfirmDialog';
import { FormTextField } from '@/components/FormField';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { type Address, toAddress } from '@/location/coordinates';
import { useCustomerNavigation } from '@/navigation/types';

import { AddressSearchField } from './AddressSearchField';
import { getSavedAddressTitle } from './useKnownAddresses';
import { useSavedAddressMutations } from './useSavedAddressMutations';

const MAX_LABEL_LENGTH = 40;

const formSchema = z
  .object({
    kind: zSavedAddressKind,
    label: z.string().trim(),
    address: z.custom<Address | null>().refine((address): boolean => address !== null, 'required'),
  })
  .refine(({ kind, label }) => kind !== 'other' || label !== '', {
    path: ['label'],
    message: 'required',
  });

interface SavedAddressFormProps {
  /** Undefined for a new address. */
  savedAddress?: SavedAddressView;
  otherAddresses: SavedAddressView[];
  initialKind: SavedAddressKind;
}

export function SavedAddressForm({
  savedAddress,
  otherAddresses,
  initialKind,
}: SavedAddressFormProps) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useCustomerNavigation();
  const { saveMutation, deleteMutation } = useSavedAddressMutations(savedAddress?.id);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      kind: initialKind,
      label: savedAddress?.label ?? '',
      address: savedAddress ? toAddress(savedAddress) : null,
    },
  });
  const [kind, label] = useWatch({ control: form.control, name: ['kind', 'label'] });
  const isDone = saveMutation.isSuccess || deleteMutation.isSuccess;
  const error = saveMutation.error ?? deleteMutation.error;
  const replacedAddress = otherAddresses.find(
    (other) => other.kind === kind && (kind !== 'other' || other.label === label.trim()),
  );

  useDiscardGuard(form.formState.isDirty && !isDone);
  // The screen closes from an effect, after the render that disables the discard guard.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const handleSave = form.handleSubmit(({ address, ...naming }) => {
    if (!address) return;
    saveMutation.mutate(
      { ...naming, ...address },
      { onError: (saveError) => applyServerErrors(saveError, form) },
    );
  });

  async function handleDelete(target: SavedAddressView) {
    const isConfirmed = await confirmAction({
      title: t('saved.deleteTitle', { title: getSavedAddressTitle(target) }),
      message: target.address,
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(target.id);
  }

  return (
    <Screen
      title={t(savedAddress ? 'saved.editTitle' : 'saved.newTitle')}
      testID="edit-saved-address"
      headerRight={
        savedAddress && (
          <IconButton
            icon="trash-can-outline"
            label={t('saved.delete')}
            disabled={deleteMutation.isPending}
            onPress={() => void handleDelete(savedAddress)}
          />
        )
      }
      footer={
        <>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t('common:actions.save')}
            isLoading={saveMutation.isPending}
            onPress={() => void handleSave()}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('saved.kind')}
        options={zSavedAddressKind.options.map((value) => ({
          value,
          label: t(`saved.kinds.${value}`),
        }))}
        value={kind}
        onChange={(value) => form.setValue('kind', value, { shouldDirty: true })}
      />
      {kind === 'other' && (
        <FormTextField
          control={form.control}
          name="label"
          label={t('saved.label')}
          placeholder={t('saved.labelExample')}
          maxLength={MAX_LABEL_LENGTH}
        />
      )}
      <Controller
        control={form.control}
        name="address"
        render={({ field, fieldState }) => (
          <AddressSearchField
            value={field.value}
            error={fieldState.error && t('saved.addressRequired')}
            onChange={field.onChange}
          />
        )}
      />
      {replacedAddress && !isDone && !saveMutation.isPending && (
        <Notice message={t('saved.replaces', { address: replacedAddress.address })} />
      )}
    </Screen>
  );
}
