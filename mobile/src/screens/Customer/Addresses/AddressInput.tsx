import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { RouteMark } from '@/components/RouteMark';
import type { AddressField } from '@/stores/orderDraft';
import { createStyles, fontFamilies, radius, sizes, spacing, typography, useTheme } from '@/theme';

import { MAX_QUERY_LENGTH } from './useAddressSearch';

interface AddressInputProps {
  field: AddressField;
  value: string;
  placeholder: string;
  isActive: boolean;
  onFocus: () => void;
  onChangeText: (text: string) => void;
}

export function AddressInput({ field, isActive, ...inputProps }: AddressInputProps) {
  const { t } = useTranslation(['home', 'common']);
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.frame, isActive && styles.activeFrame]}>
      <RouteMark kind={field} />
      <TextInput
        {...inputProps}
        ref={inputRef}
        aria-label={t(`common:route.${field}`)}
        autoFocus={isActive}
        selectTextOnFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        style={styles.input}
      />
      {isActive && inputProps.value !== '' && (
        <IconButton variant="plain" icon="close" label={t('search.clear')} onPress={clearText} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  activeFrame: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.iconButton,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
    // The frame's border indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
