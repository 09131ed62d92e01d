import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormPhoneField, FormTextField } from '@/components/FormField';
import { nameSchema, phoneSchema } from '@/utils/validation';

import { getNextFieldProps } from './inputProps';

export const identitySchema = z.object({
  firstName: nameSchema,
  lastName: nameSchema,
  phone: phoneSchema,
});

/** The fields of `identitySchema`, inside the `FormProvider` of a form that includes it. */
export function IdentityFields({ onSubmitEditing }: { onSubmitEditing: () => void }) {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<z.input<typeof identitySchema>>();
  return (
    <>
      <FormTextField
        control={control}
        name="firstName"
        label={t('fields.firstName')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps(() => setFocus('lastName'))}
      />
      <FormTextField
        control={control}
        name="lastName"
        label={t('fields.lastName')}
        autoComplete="family-name"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps(() => setFocus('phone'))}
      />
      <FormPhoneField
        control={control}
        name="phone"
        label={t('fields.phone')}
        hint={t('fields.phoneHint')}
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}
