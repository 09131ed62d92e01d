import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import type { CustomerScreenProps } from '@/navigation/types';

import { SavedAddressForm } from './SavedAddressForm';
import { getMissingKinds, useSavedAddressesQuery } from './useKnownAddresses';

export function EditSavedAddressScreen({ route }: CustomerScreenProps<'EditSavedAddress'>) {
  const { t } = useTranslation('home');
  const { addressId, kind } = route.params ?? {};
  const query = useSavedAddressesQuery();

  if (!query.data) {
    return (
      <Screen title={t(addressId ? 'saved.editTitle' : 'saved.newTitle')}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const savedAddress = query.data.find(({ id }) => id === addressId);
  return (
    <SavedAddressForm
      savedAddress={savedAddress}
      otherAddresses={query.data.filter(({ id }) => id !== addressId)}
      initialKind={savedAddress?.kind ?? kind ?? getMissingKinds(query.data)[0] ?? 'other'}
    />
  );
}
