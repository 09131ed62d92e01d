import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';

const BORDER_WIDTH = 2;

/** Horizontal padding that aligns a field's value with its label. */
const FIELD_PADDING = spacing.lg - BORDER_WIDTH;

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The box, inner label, hint and error shared by text and date fields. */
export function FieldFrame({
  label,
  error,
  hint,
  trailing,
  containerStyle,
  isFocused = false,
  children,
}: FieldFrameProps & { isFocused?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.container, containerStyle]}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <View style={styles.content}>
          <Text variant="caption" color="textSecondary" style={styles.label} aria-hidden>
            {label}
          </Text>
          {children}
        </View>
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Extends a field's control upwards under the label, so that the whole box is its touch target. */
export const fieldControlStyle = {
  marginTop: -spacing.xxl,
  paddingTop: spacing.xxl,
  paddingBottom: spacing.sm,
  paddingHorizontal: FIELD_PADDING,
  minHeight: sizes.input - 2 * BORDER_WIDTH,
};

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  content: { flex: 1 },
  label: { paddingTop: spacing.sm, paddingHorizontal: FIELD_PADDING },
  hint: { paddingHorizontal: spacing.xs },
}));
