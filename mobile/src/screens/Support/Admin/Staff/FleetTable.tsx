import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FleetDriver } from '@/api/generated';
import { listFleetDriversOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Text } from '@/components/Text';
import { formatPhone, parsePhone } from '@/utils/phone';
import { matchesSearch } from '@/utils/searchText';

import { type Column, DataTable, DataTableSkeleton, TwoLineCell } from '../../components/DataTable';
import { LoadMoreButton } from '../../components/LoadMoreButton';
import { PhoneLink } from '../../components/PhoneLink';
import { getFullName } from '../../fullName';
import { liveQueryOptions } from '../../liveQueries';
import { NoMatchState } from '../components/NoMatchState';
import { MISSING_VALUE, useCityNameLookup } from '../queries';
import { PositionAge } from './PositionAge';

const PAGE_SIZE = 50;

function matchesDriver(driver: FleetDriver, search: string): boolean {
  const texts = [getFullName(driver), driver.vehicleLabel, formatPhone(driver.phone)];
  return texts.some((text) => matchesSearch(text, search)) || parsePhone(search) === driver.phone;
}

function DutyBadge({ driver }: { driver: FleetDriver }) {
  const { t } = useTranslation('admin');
  if (driver.activeOrderId) return <Badge label={t('fleet.busy')} tone="warning" />;
  if (driver.onDuty) return <Badge label={t('fleet.available')} tone="accent" />;
  return <Badge label={t('fleet.offDuty')} />;
}

interface FleetTableProps {
  search: string;
  cityId?: string;
  onOpenOrder: (orderId: string) => void;
}

export function FleetTable({ search, cityId, onOpenOrder }: FleetTableProps) {
  const { t } = useTranslation('admin');
  const getCityName = useCityNameLookup();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const query = useQuery({
    ...listFleetDriversOptions({ query: { cityId } }),
    ...liveQueryOptions,
    placeholderData: keepPreviousData,
  });

  const columns: Column<FleetDriver>[] = [
    {
      title: t('fleet.driver'),
      flex: 1.5,
      renderCell: (driver) => (
        <TwoLineCell title={getFullName(driver)} subtitle={driver.vehicleLabel} />
      ),
    },
    { title: t('fleet.duty'), renderCell: (driver) => <DutyBadge driver={driver} /> },
    { title: t('city'), renderCell: (driver) => getCityName(driver.cityId) },
    { title: t('staff.phone'), renderCell: ({ phone }) => <PhoneLink phone={phone} /> },
    {
      title: t('fleet.position'),
      renderCell: ({ onDuty, lastFixAt }) =>
        onDuty && lastFixAt ? <PositionAge fixedAt={lastFixAt} /> : MISSING_VALUE,
    },
    {
      title: t('fleet.order'),
      width: 120,
      align: 'right',
      renderCell: ({ activeOrderId, activeOrderReference: reference }) =>
        activeOrderId && reference ? (
          <Button
            role="link"
            label={reference}
            aria-label={t('fleet.openOrder', { reference })}
            variant="tonal"
            size="small"
            onPress={() => onOpenOrder(activeOrderId)}
          />
        ) : (
          MISSING_VALUE
        ),
    },
  ];

  function renderFleet(fleet: FleetDriver[]) {
    if (fleet.length === 0) {
      return <EmptyState title={t('fleet.emptyTitle')} message={t('fleet.emptyMessage')} />;
    }
    const drivers = search ? fleet.filter((driver) => matchesDriver(driver, search)) : fleet;
    if (drivers.length === 0) return <NoMatchState />;
    return (
      <>
        <Text variant="label" weight="medium" color="textSecondary">
          {t('fleet.summary', {
            driverCount: drivers.length,
            onDutyCount: drivers.filter((driver) => driver.onDuty).length,
            busyCount: drivers.filter((driver) => driver.activeOrderId).length,
          })}
        </Text>
        <DataTable
          label={t('pages.drivers')}
          columns={columns}
          rows={drivers.slice(0, rowLimit)}
          getRowKey={({ id }) => id}
        />
        <LoadMoreButton
          query={{
            hasNextPage: drivers.length > rowLimit,
            isFetchingNextPage: false,
            isFetchNextPageError: false,
            fetchNextPage: async () => setRowLimit(rowLimit + PAGE_SIZE),
          }}
        />
      </>
    );
  }

  return (
    <QueryState query={query} skeleton={<DataTableSkeleton />}>
      {renderFleet}
    </QueryState>
  );
}
