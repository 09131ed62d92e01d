import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

/** Decorative: the caller states `ratio` (0 to 1) as text. */
export function ProgressBar({ ratio }: { ratio: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(1, ratio) * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: spacing.xs,
    marginTop: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radius.full, backgroundColor: colors.accent },
}));
