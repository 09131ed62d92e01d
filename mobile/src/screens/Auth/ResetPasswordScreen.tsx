import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requestPasswordReset, resetPassword } from '@/api/generated';
import { startSession } from '@/api/session';
import { FormTextField } from '@/components/FormField';
import type { AuthScreenProps } from '@/navigation/types';
import { newPasswordInputProps } from '@/screens/Account/inputProps';
import { passwordSchema } from '@/utils/validation';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useEmailCode } from './useEmailCode';

const schema = z.object({ password: passwordSchema });

/** Sets a password with an emailed code, which is also how invited staff choose their first one. */
export function ResetPasswordScreen({
  route,
}: AuthScreenProps<'ResetPassword' | 'AcceptInvitation'>) {
  const { t } = useTranslation('auth');
  const { email, sendCode, codeStepProps } = useEmailCode(
    requestPasswordReset,
    route.params?.email,
  );
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: '' } });
  const section = route.name === 'AcceptInvitation' ? 'invitation' : 'resetPassword';

  function savePassword(code: string) {
    return form.handleSubmit(async ({ password }) => {
      const { data } = await resetPassword({ body: { email, code, password } });
      await startSession(data.accessToken);
    })();
  }

  if (!codeStepProps) {
    return (
      <EmailStep
        title={t(`${section}.title`)}
        intro={t(`${section}.intro`)}
        defaultEmail={email}
        onSubmit={sendCode}
      />
    );
  }
  return (
    <CodeStep
      {...codeStepProps}
      submitLabel={t('resetPassword.submit')}
      onComplete={() => form.setFocus('password')}
      onSubmit={savePassword}
      renderFields={(submit) => (
        <FormTextField
          control={form.control}
          name="password"
          label={t('fields.newPassword')}
          hint={t('fields.passwordHint')}
          onSubmitEditing={submit}
          {...newPasswordInputProps}
        />
      )}
    />
  );
}
