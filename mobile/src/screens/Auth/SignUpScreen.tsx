import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import { completeSignUp, resendSignUpCode, startSignUp } from '@/api/generated';
import { startSession } from '@/api/session';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { Text } from '@/components/Text';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import type { AuthScreenProps } from '@/navigation/types';
import { IdentityFields, identitySchema } from '@/screens/Account/IdentityFields';
import {
  emailInputProps,
  getNextFieldProps,
  newPasswordInputProps,
} from '@/screens/Account/inputProps';
import { usePreferencesStore } from '@/stores/preferences';
import { emailSchema, passwordSchema } from '@/utils/validation';

import { awaitCodeRequest, getResendTime } from './codeRequest';
import { CodeStep } from './CodeStep';

const schema = identitySchema.extend({ email: emailSchema, password: passwordSchema });

interface PendingSignUp {
  signUpId: string;
  email: string;
  resendAt: number;
}

export function SignUpScreen({ navigation }: AuthScreenProps<'SignUp'>) {
  const { t } = useTranslation('auth');
  const language = usePreferencesStore((state) => state.language);
  const [pendingSignUp, setPendingSignUp] = useState<PendingSignUp | null>(null);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { firstName: '', lastName: '', phone: '', email: '', password: '' },
  });
  const submission = useSubmit(form, async (values) => {
    const { data } = await startSignUp({ body: { ...values, language } });
    const resendAt = getResendTime(data.resendAfterS);
    setPendingSignUp({ signUpId: data.signUpId, email: values.email, resendAt });
  });
  useDiscardGuard(form.formState.isDirty && !pendingSignUp);

  async function resendCode({ signUpId, email }: PendingSignUp) {
    const resendAt = await awaitCodeRequest(resendSignUpCode({ body: { signUpId } }));
    setPendingSignUp({ signUpId, email, resendAt });
  }

  async function verifyCode({ signUpId }: PendingSignUp, code: string) {
    try {
      const { data } = await completeSignUp({ body: { signUpId, code } });
      await startSession(data.accessToken, { isNewAccount: true });
    } catch (error) {
      if (getErrorCode(error) !== 'sign_up_expired') throw error;
      form.setError('root', { message: getErrorMessage(error) });
      setPendingSignUp(null);
    }
  }

  if (pendingSignUp) {
    return (
      <CodeStep
        email={pendingSignUp.email}
        resendAt={pendingSignUp.resendAt}
        onResend={() => resendCode(pendingSignUp)}
        onSubmit={(code) => verifyCode(pendingSignUp, code)}
        onBack={() => setPendingSignUp(null)}
        secondaryAction={
          <Button
            label={t('signUp.hasAccount')}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('SignIn', { email: pendingSignUp.email })}
          />
        }
      />
    );
  }

  return (
    <Screen
      testID="sign-up-screen"
      title={t('signUp.title')}
      footer={<SubmitButton label={t('signUp.submit')} submission={submission} />}
    >
      <FormProvider {...form}>
        <IdentityFields onSubmitEditing={() => form.setFocus('email')} />
      </FormProvider>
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
        hint={t('fields.passwordHint')}
        onSubmitEditing={submission.submit}
        {...newPasswordInputProps}
      />
      <Text variant="label" color="textSecondary">
        {t('signUp.nextSteps')}
      </Text>
    </Screen>
  );
}
