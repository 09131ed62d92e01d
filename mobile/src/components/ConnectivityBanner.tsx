import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useConnectivityStatus } from '@/stores/connectivity';
import { createStyles, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** Places the banner above `children` in the layout, so that it never covers a control. */
export function ConnectivityBanner({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const status = useConnectivityStatus();
  const message = status === 'online' ? null : t(`connectivity.${status}`);
  useAnnouncement(message);
  return (
    <View style={styles.container}>
      {message !== null && (
        <View
          accessible
          role="alert"
          testID="connectivity-banner"
          style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}
        >
          <Icon
            name={status === 'offline' ? 'wifi-off' : 'cloud-off-outline'}
            size={16}
            color="warning"
          />
          <Text variant="label" weight="medium" color="warning" style={styles.message}>
            {message}
          </Text>
        </View>
      )}
      {/* A nested provider measures the insets that remain below the banner. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.sheet },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.warningSurface,
  },
  message: { flexShrink: 1 },
}));
