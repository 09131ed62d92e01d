import { View } from 'react-native';

import type { AddressField } from '@/stores/orderDraft';
import { createStyles, radius } from '@/theme';

const HEAD_SIZE = 32;
const STEM_HEIGHT = 18;

/** A pin whose tip is at the centre of its parent. */
export function CenterPin({ field }: { field: AddressField }) {
  const styles = useStyles();
  const isDropoff = field === 'dropoff';
  return (
    <View style={styles.pin} testID="center-pin">
      <View style={[styles.head, isDropoff && styles.dropoffHead]}>
        <View style={[styles.mark, isDropoff && styles.dropoffMark]} />
      </View>
      <View style={[styles.stem, isDropoff && styles.dropoffStem]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  pin: { alignItems: 'center', paddingBottom: HEAD_SIZE + STEM_HEIGHT },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    boxShadow: floatingShadow,
  },
  dropoffHead: { borderRadius: 9, backgroundColor: colors.text },
  mark: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.sheet },
  dropoffMark: { borderRadius: 2 },
  stem: {
    width: 3,
    height: STEM_HEIGHT,
    borderBottomLeftRadius: radius.full,
    borderBottomRightRadius: radius.full,
    backgroundColor: colors.accent,
  },
  dropoffStem: { backgroundColor: colors.text },
}));
