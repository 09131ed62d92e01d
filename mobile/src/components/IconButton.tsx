import { createStyles, radius, sizes } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Accessible name of the button. */
  label: string;
  variant?: 'outlined' | 'floating' | 'accent' | 'plain';
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} color={variant === 'accent' ? 'onAccent' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  button: {
    width: sizes.iconButton,
    height: sizes.iconButton,
    borderRadius: radius.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.sheet, borderWidth: 1, borderColor: colors.border },
  floating: {
    backgroundColor: colors.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: floatingShadow,
  },
  accent: { backgroundColor: colors.accent },
  plain: { backgroundColor: 'transparent' },
}));
