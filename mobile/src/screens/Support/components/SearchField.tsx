import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { createStyles, fontFamilies, radius, sizes, spacing, typography, useTheme } from '@/theme';

import { selectAllText } from './selectAllText';

export const SEARCH_DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 60;

interface SearchFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Accessible name and placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Shown at the right while the field is empty. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, trailing, ...props }: SearchFieldProps) {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="magnify" size={sizes.smallIcon} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        onFocus={(event) => {
          setIsFocused(true);
          selectAllText(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...props}
      />
      {props.value === '' ? (
        trailing
      ) : (
        <IconButton
          icon="close"
          variant="plain"
          label={t('clearSearch')}
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.iconButton,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    height: '100%',
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typography.label.fontSize,
    // The field's border indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: { height: sizes.touchTarget, marginRight: -spacing.md },
}));
