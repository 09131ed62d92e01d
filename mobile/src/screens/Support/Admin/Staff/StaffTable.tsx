import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listStaff, type StaffMember } from '@/api/generated';
import { listStaffInfiniteQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useCurrentUser } from '@/stores/session';
import { formatPhone } from '@/utils/phone';

import { type Column, DataTable, DataTableSkeleton, TwoLineCell } from '../../components/DataTable';
import { LoadMoreButton } from '../../components/LoadMoreButton';
import { SEARCH_DEBOUNCE_MS } from '../../components/SearchField';
import { getFullName } from '../../fullName';
import { NoMatchState } from '../components/NoMatchState';
import { useCursorQuery } from '../queries';
import { StaffDialog } from './StaffDialog';
import { type StaffKind } from './staffQueries';
import { StaffStatusBadge } from './StaffStatusBadge';

const rolesByKind: Record<StaffKind, StaffMember['role'][]> = {
  driver: ['driver'],
  operator: ['support', 'admin'],
};

interface StaffTableProps {
  kind: StaffKind;
  search: string;
  cityId?: string;
}

export function StaffTable({ kind, search: typedSearch, cityId }: StaffTableProps) {
  const { t } = useTranslation(['admin', 'common']);
  const currentUserId = useCurrentUser().id;
  const [editedMember, setEditedMember] = useState<StaffMember | null>(null);
  const search = useDebouncedValue(typedSearch.trim(), SEARCH_DEBOUNCE_MS);
  const filters = { role: rolesByKind[kind], cityId, search };
  const query = useCursorQuery(listStaffInfiniteQueryKey({ query: filters }), (cursor, signal) =>
    listStaff({ query: { ...filters, cursor }, signal }),
  );

  const columns: Column<StaffMember>[] = [
    {
      title: t('staff.name'),
      flex: 2,
      renderCell: (member) => {
        const name = getFullName(member);
        const title = member.id === currentUserId ? t('staff.you', { name }) : name;
        return <TwoLineCell title={title} subtitle={member.email} />;
      },
    },
    {
      title: t(kind === 'driver' ? 'staff.vehicle' : 'staff.role'),
      renderCell: ({ driver, role }) =>
        driver ? (
          <TwoLineCell title={driver.vehicleLabel} subtitle={driver.cityName} />
        ) : (
          t(`common:roles.${role}`)
        ),
    },
    { title: t('staff.phone'), renderCell: ({ phone }) => formatPhone(phone) },
    {
      title: t('status'),
      width: 110,
      renderCell: ({ status }) => <StaffStatusBadge status={status} />,
    },
    {
      title: t('actions'),
      width: 110,
      align: 'right',
      renderCell: (member) => (
        <Button
          label={t('staff.manage')}
          aria-label={t('staff.manageMember', { name: getFullName(member) })}
          variant="secondary"
          size="small"
          onPress={() => setEditedMember(member)}
        />
      ),
    },
  ];

  function renderMembers(members: StaffMember[]) {
    if (members.length > 0) {
      const label = t(kind === 'driver' ? 'pages.drivers' : 'pages.operators');
      return (
        <DataTable label={label} columns={columns} rows={members} getRowKey={({ id }) => id} />
      );
    }
    if (search || cityId) return <NoMatchState />;
    return <EmptyState title={t('staff.emptyTitle')} message={t('staff.emptyMessage')} />;
  }

  return (
    <>
      <QueryState query={query} skeleton={<DataTableSkeleton />}>
        {({ pages }) => renderMembers(pages.flatMap((page) => page.items))}
      </QueryState>
      <LoadMoreButton query={query} />
      {editedMember && (
        <StaffDialog kind={kind} member={editedMember} onClose={() => setEditedMember(null)} />
      )}
    </>
  );
}
