import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { createStyles, radius, sizes, spacing, typography } from '@/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  onChangeText: (code: string) => void;
  onComplete?: (code: string) => void;
  error?: string;
  autoFocus?: boolean;
  /** Lets the system offer a code that it read from a message. */
  isOneTimeCode?: boolean;
}

/** One transparent input over a row of cells, so that paste, autofill and deletion are native. */
export function CodeInput({
  label,
  length,
  value,
  onChangeText,
  onComplete,
  error,
  autoFocus,
  isOneTimeCode = false,
}: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;

  // `maxLength` would truncate a pasted "123 456" before its space is removed.
  function handleChangeText(text: string) {
    const code = text.replace(/\D/g, '').slice(0, length);
    onChangeText(code);
    if (code.length === length && code !== value) onComplete?.(code);
  }

  return (
    <View style={styles.container}>
      <View>
        <View style={styles.cells} aria-hidden>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                Boolean(error) && styles.invalid,
                index === activeIndex && !error && styles.active,
              ]}
            >
              <Text variant="display" maxFontSizeMultiplier={1.2}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          inputMode="numeric"
          autoComplete={isOneTimeCode ? 'one-time-code' : 'off'}
          autoFocus={autoFocus}
          caretHidden
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: typography.body.fontSize },
}));
