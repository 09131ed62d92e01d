import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BoardQueue } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { SkeletonList } from '@/components/Skeleton';
import { spacing } from '@/theme';

import { LoadMoreButton } from '../components/LoadMoreButton';
import type { useBoardOrders } from './useBoardOrders';

interface QueueStatusProps {
  board: ReturnType<typeof useBoardOrders>;
  /** Null for search results. */
  queue: BoardQueue | null;
  onSelectQueue: (queue: BoardQueue) => void;
  onClearSearch: () => void;
}

/** What follows the rows: the loading, error or empty state, or the button for the next page. */
export function QueueStatus({ board, queue, onSelectQueue, onClearSearch }: QueueStatusProps) {
  const { t } = useTranslation('support');

  function renderStatus() {
    if (board.matchCount > 0) return <LoadMoreButton query={board.query} />;
    if (queue === null) {
      return (
        <EmptyState
          icon="text-search"
          title={t('board.noMatch.title')}
          message={t('board.noMatch.message')}
          action={{ label: t('board.noMatch.action'), onPress: onClearSearch }}
        />
      );
    }
    const otherQueue = queue === 'in_progress' ? 'upcoming' : 'in_progress';
    return (
      <EmptyState
        title={t(`board.empty.${queue}.title`)}
        message={t(`board.empty.${queue}.message`)}
        action={{ label: t(`board.show.${otherQueue}`), onPress: () => onSelectQueue(otherQueue) }}
      />
    );
  }

  const skeleton = (
    <View style={styles.skeleton}>
      <SkeletonList rowCount={6} />
    </View>
  );
  return (
    <QueryState query={board.query} skeleton={skeleton}>
      {renderStatus}
    </QueryState>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.xl } });
