import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
  useTheme,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for countdowns and columns of amounts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const isHeading = variant === 'title' || variant === 'display';
  return (
    <NativeText
      maxFontSizeMultiplier={isHeading ? 1.5 : 2}
      style={[
        typography[variant],
        {
          color: colors[color],
          fontFamily: fontFamilies[weight ?? (isHeading ? 'semibold' : 'regular')],
          textAlign: align,
        },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
