import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { CodeInput } from '@/components/CodeInput';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useCountdown } from '@/hooks/useCountdown';
import { spacing } from '@/theme';

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  /** Server time, in epoch milliseconds, from which the code can be sent again. */
  resendAt: number;
  onResend: () => Promise<void>;
  onSubmit: (code: string) => Promise<void>;
  /** Returns to the step that asked for the email. */
  onBack: () => void;
  /** Replaces the submission that otherwise follows the last digit. */
  onComplete?: () => void;
  submitLabel?: string;
  renderFields?: (submit: () => void) => ReactNode;
  secondaryAction?: ReactNode;
}

export function CodeStep({ email, resendAt, onBack, ...props }: CodeStepProps) {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const secondsUntilResend = useCountdown(resendAt);
  const verification = useMutation({
    mutationFn: props.onSubmit,
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });
  const resend = useMutation({
    mutationFn: props.onResend,
    onSuccess: () => {
      changeCode('');
      showToast(t('code.resent'));
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  // Android Back and the iOS swipe return to the previous step instead of leaving the screen.
  usePreventRemove(true, onBack);

  function changeCode(newCode: string) {
    setCode(newCode);
    setErrorMessage(undefined);
  }

  function submitCode(submittedCode: string) {
    if (submittedCode.length < CODE_LENGTH) setErrorMessage(t('code.incomplete'));
    else if (!verification.isPending) verification.mutate(submittedCode);
  }

  return (
    <Screen
      testID="code-screen"
      title={t('code.title')}
      onBack={onBack}
      footer={
        <Button
          label={props.submitLabel ?? t('code.submit')}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Text color="textSecondary" style={styles.intro}>
        {t('code.sentTo', { email })}
      </Text>
      <CodeInput
        label={t('code.label')}
        length={CODE_LENGTH}
        value={code}
        error={errorMessage}
        autoFocus
        isOneTimeCode
        onChangeText={changeCode}
        onComplete={props.onComplete ?? submitCode}
      />
      {props.renderFields?.(() => submitCode(code))}
      {secondsUntilResend > 0 ? (
        <Text
          variant="label"
          color="textSecondary"
          align="center"
          isTabular
          style={styles.countdown}
        >
          {t('code.resendIn', { seconds: secondsUntilResend })}
        </Text>
      ) : (
        <Button
          label={t('code.resend')}
          variant="text"
          size="small"
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
      {props.secondaryAction}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: spacing.sm },
  countdown: { paddingVertical: spacing.md },
});
