import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updateProfile } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { showToast } from '@/components/Toast';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import type { CustomerScreenProps } from '@/navigation/types';
import { IdentityFields, identitySchema } from '@/screens/Account/IdentityFields';
import { updateUser, useCurrentUser } from '@/stores/session';
import { formatPhone } from '@/utils/phone';

export function EditProfileScreen({ navigation }: CustomerScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['profile', 'common']);
  const { firstName, lastName, phone } = useCurrentUser();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(identitySchema),
    defaultValues: { firstName, lastName, phone: formatPhone(phone) },
  });
  const submission = useSubmit(form, async (body) => {
    const { data: user } = await updateProfile({ body });
    await updateUser(user);
    showToast(t('details.saved'));
    setIsSaved(true);
  });
  useDiscardGuard(form.formState.isDirty && !isSaved);

  // The screen can be left only after the render that disables the guard.
  useEffect(() => {
    if (isSaved) navigation.popTo('Profile');
  }, [isSaved, navigation]);

  return (
    <Screen
      testID="edit-profile-screen"
      title={t('details.title')}
      footer={<SubmitButton label={t('common:actions.save')} submission={submission} />}
    >
      <FormProvider {...form}>
        <IdentityFields onSubmitEditing={submission.submit} />
      </FormProvider>
    </Screen>
  );
}
