import { useState } from 'react';

import { awaitCodeRequest } from './codeRequest';

type RequestCode = (options: {
  body: { email: string };
}) => Promise<{ data: { resendAfterS: number } }>;

/** The state of a flow that asks for an email and then for the code sent to it. */
export function useEmailCode(requestCode: RequestCode, initialEmail = '') {
  const [email, setEmail] = useState(initialEmail);
  const [resendAt, setResendAt] = useState<number | null>(null);

  async function sendCode(recipient: string) {
    const resendTime = await awaitCodeRequest(requestCode({ body: { email: recipient } }));
    setEmail(recipient);
    setResendAt(resendTime);
  }

  const codeStepProps =
    resendAt === null
      ? null
      : { email, resendAt, onResend: () => sendCode(email), onBack: () => setResendAt(null) };
  return { email, sendCode, codeStepProps };
}
