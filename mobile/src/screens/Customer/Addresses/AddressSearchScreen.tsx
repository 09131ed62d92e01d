import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import type { Address } from '@/location/coordinates';
import type { CustomerScreenProps } from '@/navigation/types';
import { type AddressField, getOwnAddressField, useOrderDraftStore } from '@/stores/orderDraft';
import { spacing } from '@/theme';

import { AddressInput } from './AddressInput';
import { getPlaceholderKey } from './addressPlaceholders';
import { AddressResults } from './AddressResults';
import { AddressSuggestions } from './AddressSuggestions';
import { ResultsScrollView } from './ResultsScrollView';
import { isSearchableQuery } from './useAddressSearch';
import { useAddressSelection } from './useAddressSelection';
import { useCurrentCity } from './useCurrentCity';

export function AddressSearchScreen({ navigation, route }: CustomerScreenProps<'AddressSearch'>) {
  const { t } = useTranslation('home');
  const { continuesToOrder } = route.params;
  const draft = useOrderDraftStore((state) => state.draft);
  const { city, position, isInCity } = useCurrentCity();
  const selectAddress = useAddressSelection(continuesToOrder);
  const [activeField, setActiveField] = useState(route.params.field);
  // A field without typed text displays the draft's address.
  const [typedTexts, setTypedTexts] = useState<Partial<Record<AddressField, string>>>({});

  const fields: AddressField[] = draft.type === 'tour' ? ['pickup'] : ['pickup', 'dropoff'];
  const query = typedTexts[activeField] ?? '';
  const ownField = getOwnAddressField(draft.type);
  // The customer's own address determines the city, so it is the only one that may be in any.
  const tripCity = activeField !== ownField && isInCity(draft[ownField]) ? city : undefined;
  const otherAddress = fields.includes('dropoff')
    ? draft[activeField === 'pickup' ? 'dropoff' : 'pickup']
    : null;
  const handleSelect = (address: Address) => selectAddress(activeField, address);
  const openMap = () => navigation.navigate('PickOnMap', { field: activeField, continuesToOrder });

  return (
    <Screen title={t(`search.title.${activeField}`)} isScrollable={false} testID="address-search">
      <View style={styles.fields}>
        {fields.map((field) => (
          <AddressInput
            key={field}
            field={field}
            value={typedTexts[field] ?? draft[field]?.address ?? ''}
            placeholder={t(getPlaceholderKey(draft.type, field))}
            isActive={field === activeField}
            onFocus={() => setActiveField(field)}
            onChangeText={(text) => setTypedTexts({ ...typedTexts, [field]: text })}
          />
        ))}
      </View>
      <ResultsScrollView>
        <AddressResults
          // A new instance per field, so that one field's results are never offered for the other.
          key={activeField}
          query={query}
          near={position}
          city={tripCity}
          emptyAction={{ label: t('search.pickOnMap'), onPress: openMap }}
          onSelect={handleSelect}
        />
        {!isSearchableQuery(query) && (
          <AddressSuggestions
            excludedAddress={otherAddress}
            onSelect={handleSelect}
            onSelectKnown={(address) => selectAddress(activeField, address, true)}
            onPickOnMap={openMap}
          />
        )}
      </ResultsScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
