import { ActivityIndicator } from 'react-native';

import { type ColorName, createStyles, radius, sizes, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const variantColors = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'card', foreground: 'text' },
  surface: { background: 'sheet', foreground: 'text' },
  tonal: { background: 'accentSurface', foreground: 'accent' },
  danger: { background: 'card', foreground: 'danger' },
  destructive: { background: 'danger', foreground: 'onDanger' },
  text: { background: null, foreground: 'accent' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export type ButtonVariant = keyof typeof variantColors;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  /** Shows a spinner and ignores presses, so that a request is not sent twice. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = variantColors[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        isLoading && styles.loading,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={sizes.smallIcon} color={foreground} />}
      <Text
        variant={size === 'small' ? 'label' : 'body'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radius.input },
  regular: { minHeight: sizes.button },
  large: { minHeight: sizes.driverButton },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
}));
