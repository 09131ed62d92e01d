import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardVisibility } from '@/hooks/useKeyboardVisibility';
import { createStyles, sizes, spacing } from '@/theme';

import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { SCROLL_VIEW_TAB_INDEX } from './keyboardAccess';
import { Text } from './Text';

interface ScreenProps {
  title?: string;
  /** Defaults to `goBack` when the navigator has a previous screen; null hides the button. */
  onBack?: (() => void) | null;
  headerRight?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False leaves scrolling and side padding to the children, for virtualized lists. */
  isScrollable?: boolean;
  testID?: string;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  headerRight,
  footer,
  isScrollable = true,
  testID,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = use(NavigationContext);
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const bottomInset = useKeyboardVisibility() ? 0 : insets.bottom;
  const goBack = onBack === undefined && navigation?.canGoBack() ? navigation.goBack : onBack;

  return (
    <KeyboardAvoidingView
      // Android draws edge to edge, so it does not resize the window for the keyboard either.
      behavior="padding"
      keyboardVerticalOffset={frame.y}
      style={[styles.screen, { paddingTop: insets.top }]}
      testID={testID}
    >
      {Boolean(title ?? goBack ?? headerRight) && (
        <View style={[styles.column, styles.header]}>
          {goBack && (
            <IconButton icon="arrow-left" label={t('actions.back')} onPress={() => goBack()} />
          )}
          <View style={styles.fill}>
            {title !== undefined && (
              <Text role="heading" variant="title" numberOfLines={2}>
                {title}
              </Text>
            )}
          </View>
          {headerRight}
        </View>
      )}
      {isScrollable ? (
        <FormScrollView
          tabIndex={SCROLL_VIEW_TAB_INDEX}
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.column, styles.fill, !footer && { paddingBottom: bottomInset }]}>
          {children}
        </View>
      )}
      {Boolean(footer) && (
        <View
          style={[
            styles.column,
            styles.footer,
            { paddingBottom: Math.max(bottomInset, spacing.lg) },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.sheet },
  column: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
}));
