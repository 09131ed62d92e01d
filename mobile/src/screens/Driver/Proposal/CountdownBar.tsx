import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { createStyles, radius, spacing, useTheme } from '@/theme';
import { formatCountdown } from '@/utils/format';

const URGENT_THRESHOLD_S = 10;

const widthTransition = {
  transitionProperty: 'width',
  transitionDuration: '1s',
  transitionTimingFunction: 'linear',
} as const;

export function CountdownBar({ expiresAt, durationS }: { expiresAt: string; durationS: number }) {
  const { t } = useTranslation('driver');
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const seconds = useCountdown(expiresAt);
  const isUrgent = seconds <= URGENT_THRESHOLD_S;
  const text = seconds > 60 ? formatCountdown(seconds) : t('proposal.seconds', { seconds });
  return (
    <View
      accessible
      role="timer"
      aria-label={`${t('proposal.timeLeft')}, ${text}`}
      style={styles.row}
    >
      <View style={styles.track}>
        <Animated.View
          style={[
            styles.fill,
            {
              width: `${Math.min(1, seconds / durationS) * 100}%`,
              backgroundColor: isUrgent ? colors.danger : colors.accent,
            },
            !isMotionReduced && widthTransition,
          ]}
        />
      </View>
      <Text
        variant="label"
        weight="medium"
        color={isUrgent ? 'danger' : 'textSecondary'}
        align="right"
        isTabular
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, height: 6, borderRadius: radius.full, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.full },
  text: { minWidth: spacing.xxxl },
}));
