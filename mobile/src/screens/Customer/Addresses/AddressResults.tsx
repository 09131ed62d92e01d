import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListRow } from '@/components/ListRow';
import { SkeletonList } from '@/components/Skeleton';
import { type Address, type Coordinates, toAddress } from '@/location/coordinates';

import { isSearchableQuery, useAddressSearch } from './useAddressSearch';

interface AddressResultsProps {
  query: string;
  near?: Coordinates | null;
  onSelect: (address: Address) => void;
  /** Offered when no address matches. */
  emptyAction?: { label: string; onPress: () => void };
}

/** The addresses that match `query`; nothing while `query` is too short to search. */
export function AddressResults({ query, near, onSelect, emptyAction }: AddressResultsProps) {
  const { t } = useTranslation('home');
  const { data: results, error, refetch } = useAddressSearch(query, near);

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
  return (
    <View testID="address-results">
      {results.map((result) => (
        <ListRow
          key={[result.address, result.lat, result.lon].join()}
          icon={result.isInServiceArea ? 'map-marker-outline' : 'map-marker-off-outline'}
          title={result.address}
          subtitle={
            result.isInServiceArea
              ? result.locality
              : t('search.notServed', { locality: result.locality })
          }
          trailing={null}
          onPress={() => onSelect(toAddress(result))}
        />
      ))}
    </View>
  );
}
