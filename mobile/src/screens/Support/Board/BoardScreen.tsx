import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type TextInput, View } from 'react-native';

import type { BoardQueue } from '@/api/generated';
import {
  getSupportOrderOptions,
  listStaffCitiesOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { zBoardQueue } from '@/api/generated/zod.gen';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { createStyles, spacing } from '@/theme';

import { CityFilter } from '../components/CityFilter';
import { KeyHint } from '../components/KeyHint';
import { SEARCH_DEBOUNCE_MS } from '../components/SearchField';
import { liveQueryOptions, useOrderEvents } from '../liveQueries';
import type { SupportScreenProps } from '../navigation';
import { OrderPanel } from '../Order/OrderPanel';
import { useIsCompact } from '../shell/useIsCompact';
import { BoardMap } from './BoardMap';
import { DispatchSummary, DispatchSwitch } from './DispatchSwitch';
import { OrderRow } from './OrderRow';
import { OrderSearch } from './OrderSearch';
import { QueueStatus } from './QueueStatus';
import { QueueTabs } from './QueueTabs';
import { useBoardOrders } from './useBoardOrders';
import { useRowFocus } from './useRowFocus';

const CITIES_POLL_INTERVAL_MS = 30_000;

export function BoardScreen({ navigation, route }: SupportScreenProps<'Board'>) {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { orderId, cityId } = route.params ?? {};
  const queue = zBoardQueue.catch('attention').parse(route.params?.queue);
  // Not a route parameter, so that callers' phone numbers stay out of the browser's history.
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const searchInputRef = useRef<TextInput>(null);

  useOrderEvents();
  const board = useBoardOrders({ queue, cityId, search });
  const { data: cities = [] } = useQuery({
    ...listStaffCitiesOptions(),
    refetchInterval: CITIES_POLL_INTERVAL_MS,
  });
  const orderQuery = useQuery({
    ...getSupportOrderOptions({ path: { order_id: orderId ?? '' } }),
    ...liveQueryOptions,
    enabled: orderId !== undefined,
  });
  const city = cities.find(({ id }) => id === cityId);
  const rowIds = board.orders.map(({ id }) => id);
  const { focusRow, getRowProps } = useRowFocus(rowIds, () => searchInputRef.current?.focus());

  function openOrder(id: string) {
    navigation.setParams({ orderId: id });
  }

  function closeOrder() {
    navigation.setParams({ orderId: undefined });
    focusRow(orderId);
  }

  function selectCity(id: string | undefined) {
    navigation.setParams({ cityId: id });
  }

  function selectQueue(newQueue: BoardQueue) {
    setSearchText('');
    navigation.setParams({ queue: newQueue });
  }

  return (
    <View style={styles.board}>
      <View style={styles.queue}>
        <View style={styles.filters}>
          <OrderSearch
            inputRef={searchInputRef}
            text={searchText}
            onChangeText={setSearchText}
            onOpenOrder={openOrder}
            onArrowDown={() => focusRow(rowIds[0])}
          />
          <QueueTabs queue={search ? null : queue} cityId={cityId} onChange={selectQueue} />
          <View style={styles.row}>
            <View style={styles.flexible}>
              <CityFilter cityId={cityId} onChange={selectCity} />
            </View>
            {city && <DispatchSwitch key={city.id} city={city} />}
            {!city && cities.length > 0 && <DispatchSummary cities={cities} />}
          </View>
        </View>
        <ScrollView testID="order-list" tabIndex={0} contentContainerStyle={styles.list}>
          {board.orders.map((order) => (
            <OrderRow
              key={order.id}
              order={order}
              cityName={cities.find(({ id }) => id === order.cityId && id !== cityId)?.name}
              isSelected={order.id === orderId}
              onPress={() => openOrder(order.id)}
              {...getRowProps(order.id)}
            />
          ))}
          <QueueStatus
            board={board}
            queue={search ? null : queue}
            onSelectQueue={selectQueue}
            onClearSearch={() => setSearchText('')}
          />
        </ScrollView>
        <View style={[styles.row, styles.shortcuts]}>
          <KeyHint keyName="↑ ↓" label={t('shortcuts.browse')} />
          <KeyHint keyName="E" label={t('shortcuts.edit')} />
          <KeyHint keyName={t('shortcuts.escapeKey')} label={t('shortcuts.close')} />
        </View>
      </View>
      {!(isCompact && orderId) && (
        <View style={styles.map}>
          <BoardMap
            cities={city ? [city] : cities}
            cityId={cityId}
            orders={board.orders}
            selectedOrder={orderQuery.data}
            onSelectCity={selectCity}
            onOpenOrder={openOrder}
          />
        </View>
      )}
      {orderId !== undefined && (
        <View style={isCompact ? styles.flexible : styles.detail}>
          <OrderPanel key={orderId} query={orderQuery} onClose={closeOrder} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  board: { flex: 1, flexDirection: 'row' },
  queue: { width: 400, borderRightWidth: 1, borderRightColor: colors.border },
  filters: {
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  list: { flexGrow: 1 },
  shortcuts: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  map: { flex: 1, backgroundColor: colors.mapGround },
  detail: { width: 392, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
