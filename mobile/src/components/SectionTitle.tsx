import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

export function SectionTitle({ children }: { children: ReactNode }) {
  return (
    <Text role="heading" variant="label" weight="medium" color="textSecondary" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.sm } });
