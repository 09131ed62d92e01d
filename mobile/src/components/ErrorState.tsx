import { useTranslation } from 'react-i18next';

import { getErrorMessage, isConnectionError } from '@/api/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ error, onRetry, title }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isConnectionError(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={title ?? t('errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
