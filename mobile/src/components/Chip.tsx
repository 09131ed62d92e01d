import { createStyles, radius, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected = false, style, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={label}
      // `accessibilityState` is read on phones and `aria-pressed` in browsers.
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={sizes.smallIcon} color={color} />}
      <Text variant="label" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
