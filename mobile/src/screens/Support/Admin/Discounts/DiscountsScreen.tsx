import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DiscountCodeUsage, listDiscountCodes } from '@/api/generated';
import { listDiscountCodesInfiniteQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { formatCents } from '@/utils/money';

import { type Column, DataTable, DataTableSkeleton, TwoLineCell } from '../../components/DataTable';
import { LoadMoreButton } from '../../components/LoadMoreButton';
import { PageLayout } from '../../components/PageLayout';
import { formatBasisPoints } from '../numberFields';
import { useCursorQuery } from '../queries';
import { ActionsCell, StatusCell, UsageCell, ValidityCell } from './discountCells';
import { DiscountDialog } from './DiscountDialog';

function formatDiscount({ percentOff, amountOffCents }: DiscountCodeUsage): string {
  return `−${percentOff ? formatBasisPoints(percentOff * 100) : formatCents(amountOffCents ?? 0)}`;
}

export function DiscountsScreen() {
  const { t } = useTranslation('admin');
  const [dialog, setDialog] = useState<{ discount?: DiscountCodeUsage } | null>(null);
  const query = useCursorQuery(listDiscountCodesInfiniteQueryKey(), (cursor, signal) =>
    listDiscountCodes({ query: { cursor }, signal }),
  );
  const createAction = { label: t('discounts.create'), onPress: () => setDialog({}) };

  const columns: Column<DiscountCodeUsage>[] = [
    {
      title: t('discounts.code'),
      flex: 1.2,
      renderCell: ({ code, onePerCustomer }) => (
        <TwoLineCell title={code} subtitle={onePerCustomer ? t('discounts.onceShort') : ''} />
      ),
    },
    { title: t('discounts.discount'), flex: 0.6, renderCell: formatDiscount },
    { title: t('discounts.validity'), renderCell: (row) => <ValidityCell discount={row} /> },
    { title: t('discounts.usage'), renderCell: (row) => <UsageCell discount={row} /> },
    { title: t('status'), width: 84, renderCell: (row) => <StatusCell discount={row} /> },
    {
      title: t('actions'),
      width: 184,
      align: 'right',
      renderCell: (discount) => (
        <ActionsCell discount={discount} onEdit={() => setDialog({ discount })} />
      ),
    },
  ];

  return (
    <PageLayout
      title={t('pages.discounts')}
      subtitle={t('discounts.subtitle')}
      actions={<Button {...createAction} icon="plus" size="small" />}
    >
      <QueryState query={query} skeleton={<DataTableSkeleton />}>
        {({ pages }) => {
          const rows = pages.flatMap((page) => page.items);
          return rows.length > 0 ? (
            <DataTable
              label={t('pages.discounts')}
              columns={columns}
              rows={rows}
              getRowKey={({ id }) => id}
            />
          ) : (
            <EmptyState
              title={t('discounts.emptyTitle')}
              message={t('discounts.emptyMessage')}
              action={createAction}
            />
          );
        }}
      </QueryState>
      <LoadMoreButton query={query} />
      {dialog && <DiscountDialog {...dialog} onClose={() => setDialog(null)} />}
    </PageLayout>
  );
}
