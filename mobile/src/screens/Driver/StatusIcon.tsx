import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { type Tone, toneColors } from '@/components/tones';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { radius, sizes, useTheme } from '@/theme';

/** The large icon beside the heading of an outcome or a warning. */
export function StatusIcon({ name, tone }: { name: IconName; tone: Tone }) {
  const { colors } = useTheme();
  const size = useIsSmallScreen() ? sizes.touchTarget : sizes.button;
  const { background, foreground } = toneColors[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={name} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
