import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { Text } from '@/components/Text';
import { useSubmit } from '@/hooks/useSubmit';
import { emailInputProps } from '@/screens/Account/inputProps';
import { emailSchema } from '@/utils/validation';

const schema = z.object({ email: emailSchema });

interface EmailStepProps {
  title: string;
  intro: string;
  defaultEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

/** Asks for the address to which a code is sent. */
export function EmailStep({ title, intro, defaultEmail, onSubmit }: EmailStepProps) {
  const { t } = useTranslation('auth');
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: defaultEmail } });
  const submission = useSubmit(form, ({ email }) => onSubmit(email));
  return (
    <Screen
      title={title}
      footer={<SubmitButton label={t('code.request')} submission={submission} />}
    >
      <Text color="textSecondary">{intro}</Text>
      <FormTextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        autoFocus={defaultEmail === ''}
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
        {...emailInputProps}
      />
    </Screen>
  );
}
