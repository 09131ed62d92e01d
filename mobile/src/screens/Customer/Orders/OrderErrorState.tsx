import { useTranslation } from 'react-i18next';

import { getErrorStatus } from '@/api/errors';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { useCustomerNavigation } from '@/navigation/types';

/** Another customer's order gives 404 and a malformed id 422; a retry changes neither. */
const MISSING_ORDER_STATUSES = [404, 422];

export function OrderErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation('orders');
  const navigation = useCustomerNavigation();
  if (!MISSING_ORDER_STATUSES.includes(getErrorStatus(error) ?? 0)) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('notFound.action'), onPress: () => navigation.popTo('Orders') }}
    />
  );
}
