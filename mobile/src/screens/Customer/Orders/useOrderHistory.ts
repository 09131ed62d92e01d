import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { OrderSummary } from '@/api/generated';
import { formatParisDate } from '@/utils/dates';

import { createOrderListOptions, trimOrderLists } from './orderQueries';

export type HistoryItem =
  | { kind: 'upcomingHeader'; key: string }
  | { kind: 'monthHeader'; key: string; date: string }
  | { kind: 'order'; key: string; order: OrderSummary; isUpcoming: boolean };

function buildHistoryItems(upcoming: OrderSummary[], past: OrderSummary[]): HistoryItem[] {
  const pastIds = new Set(past.map((order) => order.id));
  // The two lists are fetched separately, so an order that has just ended can be in both.
  const openOrders = upcoming.filter((order) => !pastIds.has(order.id));
  const items: HistoryItem[] = openOrders.length
    ? [{ kind: 'upcomingHeader', key: 'upcoming' }]
    : [];
  for (const order of openOrders)
    items.push({ kind: 'order', key: order.id, order, isUpcoming: true });

  let currentMonth: string | undefined;
  for (const order of past) {
    const month = formatParisDate(order.serviceAt, 'yyyy-MM');
    if (month !== currentMonth)
      items.push({ kind: 'monthHeader', key: month, date: order.serviceAt });
    currentMonth = month;
    items.push({ kind: 'order', key: order.id, order, isUpcoming: false });
  }
  return items;
}

/** Returns the upcoming orders, then the past ones by month, as one paged list. */
export function useOrderHistory() {
  const upcoming = useInfiniteQuery(createOrderListOptions('upcoming'));
  const past = useInfiniteQuery(createOrderListOptions('past'));
  const pagedQuery = upcoming.hasNextPage ? upcoming : past;
  useEffect(() => trimOrderLists, []);

  const items = useMemo(() => {
    if (!upcoming.data || !past.data) return undefined;
    const pastPages = upcoming.hasNextPage ? [] : past.data.pages;
    return buildHistoryItems(
      upcoming.data.pages.flatMap((page) => page.items),
      pastPages.flatMap((page) => page.items),
    );
  }, [upcoming.data, upcoming.hasNextPage, past.data]);

  return {
    data: items,
    error: upcoming.error ?? past.error,
    refetch: () => Promise.all([upcoming.refetch(), past.refetch()]),
    hasNextPage: pagedQuery.hasNextPage,
    hasNextPageFailed: pagedQuery.isFetchNextPageError && !pagedQuery.isFetching,
    fetchNextPage: () => void pagedQuery.fetchNextPage({ cancelRefetch: false }),
  };
}
