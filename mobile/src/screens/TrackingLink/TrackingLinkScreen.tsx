import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorStatus } from '@/api/errors';
import { getSharedOrder, type SharedOrder } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { SheetSkeleton } from '@/components/order/SheetSkeleton';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { BrandMark } from './BrandMark';
import { SharedOrderMap } from './SharedOrderMap';

const POLL_INTERVAL_MS = 5000;
/** An unknown, revoked or expired token gives 404, and a malformed one 422. */
const ENDED_LINK_STATUSES = [404, 422];

/** Resolves to null once the link has ended, which also drops the order from the cache. */
async function fetchSharedOrder(token: string, signal: AbortSignal): Promise<SharedOrder | null> {
  try {
    return (await getSharedOrder({ path: { token }, signal })).data;
  } catch (error) {
    if (ENDED_LINK_STATUSES.includes(getErrorStatus(error) ?? 0)) return null;
    throw error;
  }
}

/** The public page of a tracking link. It needs no account. */
export function TrackingLinkScreen({ route }: RootScreenProps<'TrackingLink'>) {
  const { t } = useTranslation('tracking');
  const { token } = route.params;
  const query = useQuery({
    queryKey: ['sharedOrder', token],
    queryFn: ({ signal }) => fetchSharedOrder(token, signal),
    refetchInterval: ({ state }) => (state.data === null ? false : POLL_INTERVAL_MS),
    gcTime: 0,
  });

  if (query.data) return <SharedOrderMap order={query.data} />;
  return (
    <Screen>
      <View style={styles.header}>
        <BrandMark />
      </View>
      <QueryState query={query} skeleton={<SheetSkeleton />}>
        {() => <EmptyState title={t('link.ended')} message={t('link.endedMessage')} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.lg } });
