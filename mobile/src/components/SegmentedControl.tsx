import { useWindowDimensions, View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** Above this font scale, segments of equal width would break their labels inside a word. */
const MAX_EQUAL_WIDTH_FONT_SCALE = 1.2;

interface SegmentedControlProps<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isWrapped = useWindowDimensions().fontScale > MAX_EQUAL_WIDTH_FONT_SCALE;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isWrapped && styles.wrappedTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isWrapped && styles.wrappedSegment,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="label"
              weight="medium"
              align="center"
              color={isSelected ? 'onAccent' : 'textSecondary'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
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
  wrappedTrack: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexBasis: 0,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radius.small,
  },
  wrappedSegment: { flexBasis: 'auto', maxWidth: '100%', paddingHorizontal: spacing.sm },
  selected: { backgroundColor: colors.accent },
}));
