import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { changePassword } from '@/api/generated';
import { Dialog } from '@/components/Dialog';
import { FormTextField } from '@/components/FormField';
import { SubmitButton } from '@/components/SubmitButton';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useSubmit } from '@/hooks/useSubmit';
import { currentPasswordSchema, passwordSchema } from '@/utils/validation';

import { currentPasswordInputProps, getNextFieldProps, newPasswordInputProps } from './inputProps';

const schema = z.object({ currentPassword: currentPasswordSchema, newPassword: passwordSchema });

export function ChangePasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submission = useSubmit(form, async (body) => {
    await changePassword({ body });
    showToast(t('password.saved'));
    onClose();
  });

  return (
    <Dialog
      isVisible
      title={t('password.title')}
      onClose={onClose}
      footer={<SubmitButton label={t('common:actions.save')} submission={submission} />}
    >
      <Text color="textSecondary">{t('password.intro')}</Text>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('auth:fields.currentPassword')}
        {...currentPasswordInputProps}
        {...getNextFieldProps(() => form.setFocus('newPassword'))}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('auth:fields.newPassword')}
        hint={t('auth:fields.passwordHint')}
        onSubmitEditing={submission.submit}
        {...newPasswordInputProps}
      />
    </Dialog>
  );
}
