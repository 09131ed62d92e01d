import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { DriverOrder } from '@/api/generated';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { enqueueStep } from '@/shift/stepSender';
import { useCurrentUser } from '@/stores/session';
import { triggerHaptic } from '@/utils/haptics';
import { MAX_NAME_LENGTH, nameSchema } from '@/utils/validation';

const receiverSchema = z.object({ receiverName: nameSchema });

export function useReceiverForm() {
  return useForm({ defaultValues: { receiverName: '' }, resolver: zodResolver(receiverSchema) });
}

interface ReceiverFormProps {
  order: DriverOrder;
  form: ReturnType<typeof useReceiverForm>;
  isCodeLocked: boolean;
}

/** Completes a delivery without its code. The server checks nothing, so this works offline. */
export function ReceiverForm({ order, form, isCodeLocked }: ReceiverFormProps) {
  const { t } = useTranslation('driver');
  const driverId = useCurrentUser().id;
  const submit = form.handleSubmit(({ receiverName }) => {
    triggerHaptic('success');
    enqueueStep(driverId, order, { state: 'completed', receiverName });
  });
  return (
    <>
      {isCodeLocked && <Notice tone="warning" message={t('receiver.locked')} />}
      <Text color="textSecondary">{t('receiver.help')}</Text>
      <FormTextField
        control={form.control}
        name="receiverName"
        label={t('receiver.label')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => void submit()}
      />
      <Button size="large" label={t('receiver.submit')} onPress={() => void submit()} />
    </>
  );
}
