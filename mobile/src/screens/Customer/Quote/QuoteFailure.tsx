import { useTranslation } from 'react-i18next';

import { getErrorCode, getFieldErrors, translateFieldError } from '@/api/errors';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';

interface QuoteFailureProps {
  error: unknown;
  onRetry: () => void;
  onEdit: () => void;
}

export function QuoteFailure({ error, onRetry, onEdit }: QuoteFailureProps) {
  const { t } = useTranslation(['ordering', 'common']);
  const fieldErrors = [...new Set(Object.values(getFieldErrors(error)))];
  if (fieldErrors.length > 0) {
    return (
      <EmptyState
        icon="map-marker-alert-outline"
        title={t('quote.refused')}
        message={fieldErrors.map((code) => translateFieldError(code)).join('\n')}
        action={{ label: t('quote.edit'), onPress: onEdit }}
      />
    );
  }
  if (getErrorCode(error) !== 'price_unavailable') {
    return <ErrorState title={t('quote.unavailable')} error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="map-marker-question-outline"
      title={t('quote.unavailable')}
      message={t('quote.unavailableMessage')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
