import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { signInWithPassword } from '@/api/generated';
import { startSession } from '@/api/session';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { useSubmit } from '@/hooks/useSubmit';
import type { AuthScreenProps } from '@/navigation/types';
import {
  currentPasswordInputProps,
  emailInputProps,
  getNextFieldProps,
} from '@/screens/Account/inputProps';
import { currentPasswordSchema, emailSchema } from '@/utils/validation';

const schema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation, route }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const submission = useSubmit(form, async (body) => {
    const { data } = await signInWithPassword({ body });
    await startSession(data.accessToken);
  });

  function openWithEmail(routeName: 'CodeSignIn' | 'ResetPassword') {
    const email = form.getValues('email').trim();
    navigation.navigate(routeName, email ? { email } : undefined);
  }

  return (
    <Screen
      testID="sign-in-screen"
      title={t('signIn.title')}
      footer={<SubmitButton label={t('signIn.submit')} submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        {...emailInputProps}
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('fields.password')}
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
        {...currentPasswordInputProps}
      />
      <Button
        label={t('signIn.forgotPassword')}
        variant="text"
        size="small"
        onPress={() => openWithEmail('ResetPassword')}
      />
      <Button
        label={t('signIn.useCode')}
        icon="email-outline"
        variant="tonal"
        size="small"
        onPress={() => openWithEmail('CodeSignIn')}
      />
    </Screen>
  );
}
