import { type CSSProperties, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fieldControlStyle, FieldFrame } from '@/components/FieldFrame';
import { Icon } from '@/components/Icon';
import { fontFamilies, radius, sizes, spacing, typography, useTheme } from '@/theme';

interface SelectProps<Value> {
  /** Accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

type ControlProps<Value> = SelectProps<Value> & {
  style: CSSProperties;
  onFocus?: () => void;
  onBlur?: () => void;
};

/** The browser's own drop-down list, which provides type-ahead and keyboard selection. */
function SelectControl<Value extends string>({
  label,
  options,
  onChange,
  style,
  ...props
}: ControlProps<Value>) {
  const { colors, scheme } = useTheme();
  return (
    <select
      {...props}
      aria-label={label}
      onChange={(event) => onChange(event.target.value as Value)}
      style={{ ...controlStyle, ...style, colorScheme: scheme, color: colors.text }}
    >
      {options.map((option) => (
        <option
          key={option.value}
          value={option.value}
          label={option.label}
          style={{ backgroundColor: colors.card }}
        />
      ))}
    </select>
  );
}

function Chevron() {
  return (
    <View style={styles.chevron}>
      <Icon name="chevron-down" size={sizes.smallIcon} color="textSecondary" />
    </View>
  );
}

/** A filter, whose value stands for its label. */
export function Select<Value extends string>(props: SelectProps<Value>) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <SelectControl {...props} style={{ ...filterStyle, backgroundColor: colors.card }} />
      <Chevron />
    </View>
  );
}

/** A form's field, framed like a text field. */
export function SelectField<Value extends string>({
  error,
  hint,
  ...props
}: SelectProps<Value> & { error?: string; hint?: string }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={props.label}
      error={error}
      hint={hint}
      isFocused={isFocused}
      trailing={<Chevron />}
    >
      <SelectControl
        {...props}
        style={fieldStyle}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </FieldFrame>
  );
}

const controlStyle: CSSProperties = {
  appearance: 'none',
  width: '100%',
  paddingRight: sizes.touchTarget,
  border: 'none',
  textOverflow: 'ellipsis',
  cursor: 'pointer',
};

const filterStyle: CSSProperties = {
  height: sizes.touchTarget,
  paddingLeft: spacing.lg,
  borderRadius: radius.input,
  fontFamily: fontFamilies.medium,
  fontSize: typography.label.fontSize,
};

const { paddingHorizontal, ...verticalFieldStyle } = fieldControlStyle;

const fieldStyle: CSSProperties = {
  ...verticalFieldStyle,
  // Stacks the control above the label, so that a press on the label opens the list.
  position: 'relative',
  paddingLeft: paddingHorizontal,
  backgroundColor: 'transparent',
  fontFamily: fontFamilies.regular,
  fontSize: typography.body.fontSize,
  // The frame's border indicates focus.
  outline: 'none',
};

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  chevron: { position: 'absolute', right: spacing.md, pointerEvents: 'none' },
});
