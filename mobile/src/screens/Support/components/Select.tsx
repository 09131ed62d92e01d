import type { CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { fontFamilies, radius, sizes, spacing, typography, useTheme } from '@/theme';

interface SelectProps<Value> {
  /** Accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The browser's own drop-down list, which provides type-ahead and keyboard selection. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>) {
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.container}>
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
        style={{
          ...selectStyle,
          colorScheme: scheme,
          color: colors.text,
          backgroundColor: colors.card,
        }}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value} label={option.label} />
        ))}
      </select>
      <View style={styles.chevron}>
        <Icon name="chevron-down" size={sizes.smallIcon} color="textSecondary" />
      </View>
    </View>
  );
}

const selectStyle: CSSProperties = {
  appearance: 'none',
  width: '100%',
  height: sizes.touchTarget,
  paddingLeft: spacing.lg,
  paddingRight: sizes.touchTarget,
  border: 'none',
  borderRadius: radius.input,
  fontFamily: fontFamilies.medium,
  fontSize: typography.label.fontSize,
  textOverflow: 'ellipsis',
  cursor: 'pointer',
};

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  chevron: { position: 'absolute', right: spacing.md, pointerEvents: 'none' },
});
