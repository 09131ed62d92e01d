import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme';

interface SheetHeadingProps {
  title: string;
  subtitle?: string;
  /** The sheet's key figure: a price or an arrival estimate. */
  trailing?: ReactNode;
}

export function SheetHeading({ title, subtitle, trailing }: SheetHeadingProps) {
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
