import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import type { DriverOrder, RequiredCode } from '@/api/generated';
import { Button } from '@/components/Button';
import { CodeInput } from '@/components/CodeInput';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { MAX_CODE_ATTEMPTS } from '@/shift/steps';
import { getStepErrorMessage, sendStep } from '@/shift/stepSender';
import { useConnectivityStatus } from '@/stores/connectivity';
import { triggerHaptic } from '@/utils/haptics';

import { listContacts } from './contacts';
import type { NextState } from './NextStepButton';

const CODE_LENGTH = 4;

interface CodeFormProps {
  order: DriverOrder;
  requiredCode: RequiredCode;
  nextState: NextState;
  label: string;
  onCodeMissing: () => void;
}

export function CodeForm({ order, requiredCode, nextState, label, onCodeMissing }: CodeFormProps) {
  const { t } = useTranslation('driver');
  const isOnline = useConnectivityStatus() === 'online';
  const [code, setCode] = useState('');
  const { kind, remainingAttempts } = requiredCode;
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (enteredCode: string) =>
      sendStep(order, { state: nextState, [`${kind}Code`]: enteredCode }),
    onSuccess: () => triggerHaptic('success'),
    onError: (failure) => {
      triggerHaptic('warning');
      if (getErrorCode(failure) === 'order_code_incorrect') setCode('');
    },
  });

  const isIncorrect = getErrorCode(error) === 'order_code_incorrect';
  const offlineMessage = isOnline ? null : t('queue.needsConnection');
  const failureMessage = error && !isIncorrect ? getStepErrorMessage(error) : offlineMessage;
  // At the pickup of a child or a parcel, the customer may have given the code to someone else.
  const isHolderKnown = nextState === 'completed' || order.type === 'ride' || order.type === 'tour';
  const holder = isHolderKnown ? listContacts(order)[0] : undefined;

  function changeCode(newCode: string) {
    if (isPending) return;
    reset();
    setCode(newCode);
  }

  function submitCode(enteredCode: string) {
    if (!isPending) mutate(enteredCode);
  }

  return (
    <>
      <Text color="textSecondary">
        {holder ? t('code.ask', { name: holder.name }) : t('code.askAnyone')}
      </Text>
      <CodeInput
        label={label}
        length={CODE_LENGTH}
        value={code}
        error={isIncorrect ? t('code.incorrect') : undefined}
        autoFocus
        onChangeText={changeCode}
        onComplete={submitCode}
      />
      {remainingAttempts < MAX_CODE_ATTEMPTS && (
        <Text variant="label" color="textSecondary" aria-live="polite">
          {t('code.remaining', { count: remainingAttempts })}
        </Text>
      )}
      {failureMessage !== null && <Notice tone="warning" message={failureMessage} />}
      <Button
        size="large"
        label={t('code.submit')}
        disabled={code.length < CODE_LENGTH}
        isLoading={isPending}
        onPress={() => submitCode(code)}
      />
      <Button variant="text" size="small" label={t('code.missing')} onPress={onCodeMissing} />
    </>
  );
}
