import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useCustomerNavigation } from '@/navigation/types';

import { SAVED_ADDRESS_ICONS } from './useKnownAddresses';

export function AddSavedAddressRow({ kind }: { kind: 'home' | 'work' }) {
  const { t } = useTranslation('home');
  const navigation = useCustomerNavigation();
  return (
    <ListRow
      icon={SAVED_ADDRESS_ICONS[kind]}
      title={t(`saved.kinds.${kind}`)}
      subtitle={t('saved.addThisAddress')}
      trailing={<Icon name="plus" color="accent" />}
      onPress={() => navigation.navigate('EditSavedAddress', { kind })}
    />
  );
}
