import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { spacing } from '@/theme';

interface SheetHeadingProps {
  title: string;
  subtitle?: string;
  /** The sheet's key figure: a price or an arrival estimate. */
  trailing?: ReactNode;
}

export function SheetHeading({ title, subtitle, trailing }: SheetHeadingProps) {
  // On a small screen the subtitle takes the full width, since it would wrap beside `trailing`.
  const isSmallScreen = useIsSmallScreen();
  const subtitleText = Boolean(subtitle) && (
    <Text variant="label" color="textSecondary">
      {subtitle}
    </Text>
  );
  return (
    <View>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {!isSmallScreen && subtitleText}
        </View>
        {trailing}
      </View>
      {isSmallScreen && subtitleText}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
