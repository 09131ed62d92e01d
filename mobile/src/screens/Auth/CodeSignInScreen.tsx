import { useTranslation } from 'react-i18next';

import { requestSignInCode, verifySignInCode } from '@/api/generated';
import { startSession } from '@/api/session';
import type { AuthScreenProps } from '@/navigation/types';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useEmailCode } from './useEmailCode';

export function CodeSignInScreen({ route }: AuthScreenProps<'CodeSignIn'>) {
  const { t } = useTranslation('auth');
  const { email, sendCode, codeStepProps } = useEmailCode(requestSignInCode, route.params?.email);

  async function signIn(code: string) {
    const { data } = await verifySignInCode({ body: { email, code } });
    await startSession(data.accessToken);
  }

  if (codeStepProps) return <CodeStep {...codeStepProps} onSubmit={signIn} />;
  return (
    <EmailStep
      title={t('codeSignIn.title')}
      intro={t('codeSignIn.intro')}
      defaultEmail={email}
      onSubmit={sendCode}
    />
  );
}
