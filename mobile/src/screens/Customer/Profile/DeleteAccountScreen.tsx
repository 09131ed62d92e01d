import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import { deleteAccountMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/ConfirmDialog';
import { FactRow } from '@/components/FactRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useCustomerNavigation } from '@/navigation/types';
import { endSession } from '@/stores/session';

/** The reason for a refused deletion, with a link to the screen that resolves it. */
function DeletionRefusal({ error }: { error: unknown }) {
  const { t } = useTranslation('profile');
  const navigation = useCustomerNavigation();
  const actions: Record<string, { label: string; onPress: () => void }> = {
    deletion_blocked_by_order: {
      label: t('deletion.viewOrders'),
      onPress: () => navigation.navigate('Orders'),
    },
    deletion_blocked_by_unpaid_charge: {
      label: t('deletion.updateCard'),
      onPress: () => navigation.navigate('Card'),
    },
  };
  const action = actions[getErrorCode(error)];
  return (
    <Notice
      tone={action ? 'warning' : 'danger'}
      title={action && t('deletion.blocked')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('profile');
  const deletion = useMutation({
    ...deleteAccountMutation(),
    onSuccess: async () => {
      await endSession('signedOut');
      showToast(t('deletion.done'));
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({});
  }

  return (
    <Screen
      testID="delete-account-screen"
      title={t('deletion.title')}
      footer={
        <>
          {deletion.isError && <DeletionRefusal error={deletion.error} />}
          <Button
            label={t('deletion.title')}
            variant="destructive"
            isLoading={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('deletion.intro')}</Text>
      <FactRow icon="account-remove-outline" text={t('deletion.erased')} />
      <FactRow icon="credit-card-off-outline" text={t('deletion.card')} />
      <FactRow icon="receipt-text-outline" text={t('deletion.receipts')} />
    </Screen>
  );
}
