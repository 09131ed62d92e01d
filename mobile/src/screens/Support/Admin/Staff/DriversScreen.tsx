import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useCurrentUser } from '@/stores/session';

import { CityFilter } from '../../components/CityFilter';
import { PageLayout } from '../../components/PageLayout';
import type { AdminScreenProps } from '../navigation';
import { FleetTable } from './FleetTable';
import { InviteButton, StaffSearchField } from './StaffControls';
import { StaffTable } from './StaffTable';

const VIEWS = ['live', 'accounts'] as const;

export function DriversScreen({ navigation, route }: AdminScreenProps<'Drivers'>) {
  const { t } = useTranslation('admin');
  const isAdmin = useCurrentUser().role === 'admin';
  const [search, setSearch] = useState('');
  const cityId = route.params?.cityId;
  const view = isAdmin && route.params?.view === 'accounts' ? 'accounts' : 'live';

  // The next invitation then starts with the same city.
  function showCityAccounts(invitedCityId: string | undefined) {
    setSearch('');
    navigation.setParams({ view: 'accounts', cityId: invitedCityId });
  }

  return (
    <PageLayout
      title={t('pages.drivers')}
      subtitle={t(`fleet.subtitles.${view}`)}
      actions={
        isAdmin && <InviteButton kind="driver" cityId={cityId} onInvited={showCityAccounts} />
      }
      toolbar={
        <>
          <StaffSearchField label={t('fleet.search')} value={search} onChangeText={setSearch} />
          <CityFilter cityId={cityId} onChange={(id) => navigation.setParams({ cityId: id })} />
          {isAdmin && (
            <View style={styles.views}>
              <SegmentedControl
                label={t('fleet.view')}
                options={VIEWS.map((value) => ({ value, label: t(`fleet.${value}`) }))}
                value={view}
                onChange={(value) => navigation.setParams({ view: value })}
              />
            </View>
          )}
        </>
      }
    >
      {view === 'accounts' ? (
        <StaffTable kind="driver" search={search} cityId={cityId} />
      ) : (
        <FleetTable
          search={search}
          cityId={cityId}
          onOpenOrder={(orderId) => navigation.navigate('Board', { orderId })}
        />
      )}
    </PageLayout>
  );
}

const styles = StyleSheet.create({ views: { width: 232, marginLeft: 'auto' } });
