import { isAxiosError } from 'axios';

import { getErrorCode } from '@/api/errors';
import { getServerTime } from '@/utils/serverClock';

const RESEND_INTERVAL_S = 30;

export function getResendTime(resendAfterS: number): number {
  return getServerTime() + resendAfterS * 1000;
}

/**
 * Awaits `request` and returns its resend time. A refusal within the resend interval is not a
 * failure: the code that was just sent is still valid.
 */
export async function awaitCodeRequest(
  request: Promise<{ data: { resendAfterS: number } }>,
): Promise<number> {
  try {
    return getResendTime((await request).data.resendAfterS);
  } catch (error) {
    const retryAfterS = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : NaN;
    if (getErrorCode(error) === 'rate_limited' && retryAfterS <= RESEND_INTERVAL_S) {
      return getResendTime(retryAfterS);
    }
    throw error;
  }
}
