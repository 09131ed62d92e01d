import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { onSessionEnd } from '@/stores/session';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

type ToastKind = 'success' | 'error';

const displayDurationsMs: Record<ToastKind, number> = { success: 3500, error: 6000 };

export const useToastStore = create<{ toast: { message: string; kind: ToastKind } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, kind: ToastKind = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
}

// The host outlives the screens, and a message may name the previous user's order.
onSessionEnd(() => useToastStore.setState({ toast: null }));

/** Renders the message of `showToast`. Mounted once, at the root; touches pass through it. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      () => useToastStore.setState({ toast: null }),
      displayDurationsMs[toast.kind],
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const isError = toast.kind === 'error';
  const color = isError ? 'onDanger' : 'sheet';
  return (
    <View style={[styles.host, { top: insets.top + spacing.md }]}>
      <View role={isError ? 'alert' : 'status'} style={[styles.toast, isError && styles.error]}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          size={sizes.smallIcon}
          color={color}
        />
        <Text variant="label" weight="medium" color={color} style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.contentWidth,
    minHeight: sizes.iconButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1 },
}));
