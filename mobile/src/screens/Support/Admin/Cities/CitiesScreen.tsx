import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listStaffCitiesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState } from '@/components/EmptyState';
import { MapView, ZonePolygon } from '@/components/map';
import { QueryState } from '@/components/QueryState';
import { createStyles, spacing } from '@/theme';

import { PageLayout } from '../../components/PageLayout';
import { useIsCompact } from '../../shell/useIsCompact';
import type { AdminScreenProps } from '../navigation';
import { CityList } from './CityList';
import { CityPanel } from './CityPanel';
import { getZoneMapProps } from './zoneMap';

export function CitiesScreen({ navigation, route }: AdminScreenProps<'Cities'>) {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const isCompact = useIsCompact();
  const query = useQuery(listStaffCitiesOptions());
  const cities = query.data ?? [];
  const city = cities.find(({ id }) => id === route.params?.cityId) ?? cities[0];

  if (!city) {
    return (
      <PageLayout title={t('pages.cities')}>
        <QueryState query={query}>
          {() => <EmptyState title={t('cities.emptyTitle')} message={t('cities.emptyMessage')} />}
        </QueryState>
      </PageLayout>
    );
  }

  return (
    <View style={styles.page}>
      <View style={[styles.list, isCompact && styles.compactList]}>
        <CityList
          cities={cities}
          selectedCityId={city.id}
          onSelect={(cityId) => navigation.setParams({ cityId })}
        />
      </View>
      <MapView
        {...getZoneMapProps([city.zone])}
        accessibilityLabel={t('zone.map', { city: city.name })}
      >
        <ZonePolygon zone={city.zone} />
      </MapView>
      <View style={styles.panel}>
        <CityPanel key={city.id} city={city} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, flexDirection: 'row' },
  list: { width: 280, paddingTop: spacing.xl, borderRightWidth: 1, borderColor: colors.border },
  compactList: { width: 230 },
  panel: { width: 400, borderLeftWidth: 1, borderColor: colors.border },
}));
