import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { confirmAction } from '@/components/ConfirmDialog';
import { showToast } from '@/components/Toast';
import { endDutyAndSignOut } from '@/shift/duty';
import { useShift } from '@/shift/useShift';

/** Returns the function that ends the duty, after a confirmation, and then the session. */
export function useDriverSignOut(): () => void {
  const { t } = useTranslation('driver');
  const shift = useShift().data;

  function confirmDutyEnd(): Promise<boolean> {
    return confirmAction({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
    });
  }

  const { mutate } = useMutation({
    mutationFn: async () => {
      if (shift?.activeOrder) showToast(t('signOut.activeOrder'), 'error');
      else if (!shift?.onDuty || (await confirmDutyEnd())) await endDutyAndSignOut();
    },
    onError: (error) => showToast(t('signOut.failed', { reason: getErrorMessage(error) }), 'error'),
  });
  return () => mutate();
}
