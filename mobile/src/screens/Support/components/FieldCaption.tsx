import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme';

export function FieldCaption({ children }: { children: ReactNode }) {
  return (
    <Text variant="caption" color="textSecondary" style={styles.caption}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: spacing.xs } });
