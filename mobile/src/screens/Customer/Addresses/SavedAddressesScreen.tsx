import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SavedAddressView } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import type { CustomerScreenProps } from '@/navigation/types';

import { AddSavedAddressRow } from './AddSavedAddressRow';
import {
  getMissingKinds,
  getSavedAddressTitle,
  SAVED_ADDRESS_ICONS,
  useSavedAddressesQuery,
} from './useKnownAddresses';

export function SavedAddressesScreen({ navigation }: CustomerScreenProps<'SavedAddresses'>) {
  const { t } = useTranslation('home');
  const query = useSavedAddressesQuery();

  function renderAddresses(addresses: SavedAddressView[]) {
    if (addresses.length === 0) {
      return <EmptyState title={t('saved.emptyTitle')} message={t('saved.emptyMessage')} />;
    }
    return (
      <View>
        {addresses.map((saved) => (
          <ListRow
            key={saved.id}
            icon={SAVED_ADDRESS_ICONS[saved.kind]}
            title={getSavedAddressTitle(saved)}
            subtitle={saved.address}
            onPress={() => navigation.navigate('EditSavedAddress', { addressId: saved.id })}
          />
        ))}
        {getMissingKinds(addresses).map((kind) => (
          <AddSavedAddressRow key={kind} kind={kind} />
        ))}
      </View>
    );
  }

  return (
    <Screen
      title={t('saved.title')}
      testID="saved-addresses"
      footer={
        query.data && (
          <Button
            icon="plus"
            label={t('saved.add')}
            onPress={() => navigation.navigate('EditSavedAddress')}
          />
        )
      }
    >
      <QueryState query={query}>{renderAddresses}</QueryState>
    </Screen>
  );
}
