import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { type Tone, toneColors } from '@/components/tones';
import { radius, sizes, useTheme } from '@/theme';

/** The large icon beside the heading of an outcome or a warning. */
export function StatusIcon({ name, tone }: { name: IconName; tone: Tone }) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  return (
    <View style={[styles.circle, { backgroundColor: colors[background] }]}>
      <Icon name={name} size={30} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
