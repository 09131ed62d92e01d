import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BoardQueue } from '@/api/generated';
import { countBoardOrdersOptions } from '@/api/generated/@tanstack/react-query.gen';
import { zBoardQueue } from '@/api/generated/zod.gen';
import { Text } from '@/components/Text';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { HoverTouchable } from '../components/HoverTouchable';
import { liveQueryOptions } from '../liveQueries';

interface QueueTabsProps {
  /** Null while search results replace the queue. */
  queue: BoardQueue | null;
  cityId: string | undefined;
  onChange: (queue: BoardQueue) => void;
}

export function QueueTabs({ queue, cityId, onChange }: QueueTabsProps) {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const { data } = useQuery({
    ...countBoardOrdersOptions({ query: { cityId } }),
    ...liveQueryOptions,
  });
  const counts: Partial<Record<BoardQueue, number>> = {
    attention: data?.attention,
    in_progress: data?.inProgress,
    upcoming: data?.upcoming,
  };

  return (
    <View role="tablist" style={styles.track}>
      {zBoardQueue.options.map((option) => (
        <HoverTouchable
          key={option}
          role="tab"
          aria-selected={option === queue}
          onPress={() => onChange(option)}
          hoverStyle={styles.hovered}
          style={[styles.tab, option === queue && styles.selected]}
        >
          <Text
            variant="label"
            weight="medium"
            align="center"
            color={option === queue ? 'onAccent' : 'textSecondary'}
          >
            {[t(`board.queues.${option}`), counts[option]].filter(Boolean).join(' · ')}
          </Text>
        </HoverTouchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  // Sized by its label, since equal widths would wrap the labels that have a count.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.small,
  },
  hovered: { backgroundColor: colors.sheet },
  selected: { backgroundColor: colors.accent },
}));
