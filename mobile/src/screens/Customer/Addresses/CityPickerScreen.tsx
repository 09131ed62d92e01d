import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { findCityAt, type ServedCity, useCities } from '@/location/cities';
import { calculateDistanceM } from '@/location/coordinates';
import type { CustomerScreenProps } from '@/navigation/types';
import { useDevicePositionStore } from '@/stores/devicePosition';
import { getOwnAddressField, useOrderDraftStore } from '@/stores/orderDraft';
import { spacing } from '@/theme';
import { formatDistance } from '@/utils/format';
import { matchesSearch } from '@/utils/searchText';

import { ResultsScrollView } from './ResultsScrollView';
import { useCurrentCity } from './useCurrentCity';

const MAX_QUERY_LENGTH = 60;
/** Farther than this from every city, the list is alphabetical and has no distances. */
const MAX_RANKING_DISTANCE_M = 300_000;

export function CityPickerScreen({ navigation }: CustomerScreenProps<'CityPicker'>) {
  const { t } = useTranslation('home');
  const cities = useCities();
  const { city: currentCity } = useCurrentCity();
  const position = useDevicePositionStore((state) => state.result?.position);
  const isNearCity =
    position &&
    cities.some(({ center }) => calculateDistanceM(position, center) <= MAX_RANKING_DISTANCE_M);
  const devicePosition = isNearCity ? position : undefined;
  const [query, setQuery] = useState('');

  const getDistanceM = (city: ServedCity) =>
    devicePosition ? calculateDistanceM(devicePosition, city.center) : 0;
  const matchingCities = cities
    .filter((city) => matchesSearch(city.name, query))
    .sort(
      (first, second) =>
        getDistanceM(first) - getDistanceM(second) || first.name.localeCompare(second.name, 'fr'),
    );

  function describeDistance(city: ServedCity): string | undefined {
    if (!devicePosition) return undefined;
    return findCityAt([city], devicePosition)
      ? t('city.here')
      : formatDistance(Math.round(getDistanceM(city) / 1000) * 1000);
  }

  function handleSelect(city: ServedCity) {
    const { draft, deviceAddress, selectCity, setAddress } = useOrderDraftStore.getState();
    const field = getOwnAddressField(draft.type);
    const addressInCity = [draft[field], deviceAddress].find(
      (address) => address && findCityAt([city], address),
    );
    selectCity(city.id);
    if (addressInCity) setAddress(field, addressInCity);
    navigation.goBack();
  }

  return (
    <Screen title={t('city.title')} isScrollable={false} testID="city-picker">
      <View style={styles.field}>
        <TextField
          label={t('city.search')}
          placeholder={t('city.searchExample')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCorrect={false}
          enterKeyHint="search"
        />
      </View>
      <ResultsScrollView>
        {matchingCities.map((city) => (
          <ListRow
            key={city.id}
            icon="city-variant-outline"
            title={city.name}
            value={describeDistance(city)}
            trailing={city.id === currentCity?.id ? <Icon name="check" color="accent" /> : null}
            onPress={() => handleSelect(city)}
          />
        ))}
        {matchingCities.length === 0 && (
          <EmptyState
            icon="map-marker-off-outline"
            title={t('city.noMatch')}
            action={{ label: t('city.showAll'), onPress: () => setQuery('') }}
          />
        )}
      </ResultsScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: spacing.xl } });
