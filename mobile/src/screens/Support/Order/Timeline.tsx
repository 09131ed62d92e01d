import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimelineEntry } from '@/api/generated';
import { Text } from '@/components/Text';
import { createStyles, radius, spacing, typography } from '@/theme';
import { formatRelativeDay, formatTime } from '@/utils/dates';

import { describeActor, describeTimelineEntry } from './describeTimelineEntry';

const DOT_SIZE = spacing.sm;

interface TimelineProps {
  entries: TimelineEntry[];
  /** Entries before this index are not shown. */
  startIndex?: number;
}

export function Timeline({ entries, startIndex = 0 }: TimelineProps) {
  const { t } = useTranslation(['support', 'common']);
  const styles = useStyles();
  return (
    <View role="list">
      {entries.slice(startIndex).map((entry) => {
        const isLast = entry === entries.at(-1);
        const day = formatRelativeDay(entry.at);
        return (
          <View key={entry.id} role="listitem" style={styles.entry}>
            <View style={styles.track}>
              <View style={[styles.dot, isLast && styles.lastDot]} />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.texts, !isLast && styles.spaced]}>
              <Text variant="label">{describeTimelineEntry(entry, entry === entries[0])}</Text>
              {Boolean(entry.reason) && (
                <Text variant="caption">{t('quotation', { text: entry.reason })}</Text>
              )}
              <Text variant="caption" color="textSecondary">
                {describeActor(entry)}
              </Text>
            </View>
            <Text variant="label" color="textSecondary" align="right" isTabular>
              {day !== t('common:dates.today') && `${day}\n`}
              {formatTime(entry.at)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  entry: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center', gap: spacing.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: (typography.label.lineHeight - DOT_SIZE) / 2,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  lastDot: { backgroundColor: colors.accent },
  line: { flex: 1, width: 1, backgroundColor: colors.border },
  texts: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
}));
