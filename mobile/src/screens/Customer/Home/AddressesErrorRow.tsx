import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

export function AddressesErrorRow({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['home', 'common']);
  return (
    <ListRow
      icon="cloud-off-outline"
      title={t('saved.loadFailed')}
      subtitle={t('common:actions.retry')}
      trailing={<Icon name="refresh" color="accent" />}
      onPress={onRetry}
    />
  );
}
