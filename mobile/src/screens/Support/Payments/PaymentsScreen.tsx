import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listUnpaidBills, type UnpaidBillView } from '@/api/generated';
import { listUnpaidBillsInfiniteQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';
import { formatRelativeDateTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import { type Column, DataTable, DataTableSkeleton, TwoLineCell } from '../components/DataTable';
import { LoadMoreButton } from '../components/LoadMoreButton';
import { PageLayout } from '../components/PageLayout';
import { PhoneLink } from '../components/PhoneLink';
import { getLiveListOptions, useOrderEvents } from '../liveQueries';
import type { SupportScreenProps } from '../navigation';
import { BillActions } from './BillActions';

const STATUSES = ['flagged', 'due'] as const;

export function PaymentsScreen({ navigation, route }: SupportScreenProps<'Payments'>) {
  const { t } = useTranslation('support');
  const status = route.params?.status === 'due' ? 'due' : 'flagged';
  const otherStatus = status === 'due' ? 'flagged' : 'due';
  useOrderEvents();
  const query = useInfiniteQuery(
    getLiveListOptions(listUnpaidBillsInfiniteQueryKey({ query: { status } }), (cursor, signal) =>
      listUnpaidBills({ query: { status, cursor }, signal }),
    ),
  );

  function describeAttempts({ retryAt, firstFailedAt }: UnpaidBillView): string {
    if (retryAt) return t('payments.nextRetry', { time: formatRelativeDateTime(retryAt) });
    return firstFailedAt
      ? t('payments.firstFailure', { time: formatRelativeDateTime(firstFailedAt) })
      : '';
  }

  const columns: Column<UnpaidBillView>[] = [
    {
      title: t('payments.columns.order'),
      width: 96,
      renderCell: ({ orderId, orderReference }) => (
        <Button
          label={orderReference}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Board', { orderId, queue: 'past' })}
          style={styles.reference}
        />
      ),
    },
    {
      title: t('payments.columns.customer'),
      renderCell: (bill) => (
        <>
          <TwoLineCell title={bill.customerName} />
          <PhoneLink phone={bill.customerPhone} />
        </>
      ),
    },
    {
      title: t('payments.columns.attempts'),
      flex: 1.8,
      renderCell: (bill) => (
        <TwoLineCell
          title={
            status === 'flagged' && bill.status === 'due'
              ? t('payments.awaitingProvider')
              : t('payments.failureCount', { count: bill.failureCount })
          }
          subtitle={describeAttempts(bill)}
        />
      ),
    },
    {
      title: t('payments.columns.amount'),
      width: 80,
      align: 'right',
      renderCell: (bill) => formatCents(bill.amountCents ?? 0),
    },
    {
      title: t('payments.columns.actions'),
      width: 260,
      align: 'right',
      renderCell: (bill) => <BillActions bill={bill} />,
    },
  ];

  return (
    <PageLayout
      title={t('navigation.payments')}
      subtitle={t('payments.subtitle')}
      actions={
        <Button
          label={t('payments.findOrder')}
          icon="cash-refund"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Board', { queue: 'past' })}
        />
      }
      toolbar={
        <>
          <View style={styles.statuses}>
            <SegmentedControl
              label={t('payments.status')}
              options={STATUSES.map((value) => ({ value, label: t(`payments.${value}.label`) }))}
              value={status}
              onChange={(value) => navigation.setParams({ status: value })}
            />
          </View>
          <Text variant="label" color="textSecondary" style={styles.description}>
            {t(`payments.${status}.description`)}
          </Text>
        </>
      }
    >
      <QueryState query={query} skeleton={<DataTableSkeleton />}>
        {({ pages }) => {
          const bills = pages.flatMap((page) => page.items);
          return bills.length === 0 ? (
            <EmptyState
              title={t(`payments.${status}.emptyTitle`)}
              message={t(`payments.${status}.emptyMessage`)}
              action={{
                label: t(`payments.${otherStatus}.show`),
                onPress: () => navigation.setParams({ status: otherStatus }),
              }}
            />
          ) : (
            <>
              <DataTable
                label={t(`payments.${status}.label`)}
                columns={columns}
                rows={bills}
                getRowKey={(bill) => bill.orderId}
              />
              <LoadMoreButton query={query} />
            </>
          );
        }}
      </QueryState>
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  statuses: { width: 340 },
  description: { flex: 1 },
  reference: { marginLeft: -spacing.xs, paddingHorizontal: spacing.xs },
});
