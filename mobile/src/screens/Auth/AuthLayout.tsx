import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PedicabIllustration } from '@/components/artwork/PedicabIllustration';
import { PanelLayout } from '@/components/PanelLayout';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

const PANEL_MAX_HEIGHT = 640;

/** On a desktop browser, shows a signed-out screen as a panel beside the artwork. */
export function AuthLayout({ children }: { children: ReactElement }) {
  const { t } = useTranslation(['auth', 'common']);
  const brand = (
    <View style={styles.brand}>
      <PedicabIllustration width={400} />
      <Text variant="display" color="accent">
        {t('common:appName')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('welcome.tagline')}
      </Text>
    </View>
  );
  return (
    <PanelLayout aside={brand} maxHeight={PANEL_MAX_HEIGHT}>
      {children}
    </PanelLayout>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center', gap: spacing.md } });
