import { Platform } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { createStyles, radius } from '@/theme';

export const PULSE_SIZE = 112;

const PULSE_ANIMATION = {
  animationName: {
    from: { opacity: 0.45, transform: [{ scale: 0.2 }] },
    to: { opacity: 0, transform: [{ scale: 1 }] },
  },
  animationDuration: 1800,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

/** An expanding ring; a static halo under Reduce Motion and on Android, whose markers are bitmaps. */
export function SearchPulse() {
  const styles = useStyles();
  const isStatic = useReducedMotion() || Platform.OS === 'android';
  return (
    <Animated.View testID="search-pulse" style={[styles.pulse, !isStatic && PULSE_ANIMATION]} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  pulse: {
    position: 'absolute',
    width: PULSE_SIZE,
    height: PULSE_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    opacity: 0.16,
  },
}));
