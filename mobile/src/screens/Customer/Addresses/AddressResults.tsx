import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AddressResult } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListRow } from '@/components/ListRow';
import { SkeletonList } from '@/components/Skeleton';
import { isInCity, type ServedCity } from '@/location/cities';
import { type Address, type Coordinates, toAddress } from '@/location/coordinates';

import { isSearchableQuery, useAddressSearch } from './useAddressSearch';

interface AddressResultsProps {
  query: string;
  near?: Coordinates | null;
  /** The city of the trip's other address; results in any other city are outside its zone. */
  city?: ServedCity;
  onSelect: (address: Address) => void;
  /** Offered when no address matches. */
  emptyAction?: { label: string; onPress: () => void };
}

/** The addresses that match `query`; nothing while `query` is too short to search. */
export function AddressResults({ query, near, city, onSelect, emptyAction }: AddressResultsProps) {
  const { t } = useTranslation('home');
  const { data: results, error, refetch } = useAddressSearch(query, near);

  const isReachable = (result: AddressResult) =>
    city ? isInCity(city, result) : result.isInServiceArea;

  function describeLocality(result: AddressResult): string {
    const { locality, isInServiceArea } = result;
    if (isReachable(result)) return locality;
    return t(isInServiceArea ? 'search.otherCity' : 'search.notServed', { locality });
  }

  if (!isSearchableQuery(query)) return null;
  if (error && !results) {
    return <ErrorState title={t('search.failed')} error={error} onRetry={() => void refetch()} />;
  }
  if (!results) return <SkeletonList rowCount={3} />;
  if (results.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('search.noMatch')}
        message={t('search.noMatchHint')}
        action={emptyAction}
      />
    );
  }
  const sortedResults = [...results].sort(
    (first, second) => Number(isReachable(second)) - Number(isReachable(first)),
  );
  return (
    <View testID="address-results">
      {sortedResults.map((result) => (
        <ListRow
          key={[result.address, result.lat, result.lon].join()}
          icon={isReachable(result) ? 'map-marker-outline' : 'map-marker-off-outline'}
          title={result.address}
          subtitle={describeLocality(result)}
          trailing={null}
          onPress={() => onSelect(toAddress(result))}
        />
      ))}
    </View>
  );
}
