import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, fontFamilies, typography, useTheme } from '@/theme';

import { fieldControlStyle, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';

export interface TextFieldProps extends TextInputProps, FieldFrameProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  containerStyle,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const revealButton = secureTextEntry && (
    <IconButton
      variant="plain"
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      trailing={trailing ?? revealButton}
      containerStyle={containerStyle}
      isFocused={isFocused}
    >
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={2}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        secureTextEntry={secureTextEntry && !isRevealed}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          props.readOnly && styles.readOnly,
          style,
        ]}
        {...props}
      />
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    ...fieldControlStyle,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    // The frame's border indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  readOnly: { color: colors.textSecondary },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
