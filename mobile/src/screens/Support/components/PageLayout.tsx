import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme';

interface PageLayoutProps {
  title: string;
  subtitle?: string;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  /** Filters, in a row below the title. */
  toolbar?: ReactNode;
  /** False gives `children` the remaining height, for a page that scrolls its own columns. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function PageLayout({
  title,
  subtitle,
  actions,
  toolbar,
  isScrollable = true,
  children,
}: PageLayoutProps) {
  const content = (
    <>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="label" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {Boolean(toolbar) && <View style={styles.row}>{toolbar}</View>}
      {children}
    </>
  );
  return isScrollable ? (
    <ScrollView contentContainerStyle={styles.page}>{content}</ScrollView>
  ) : (
    <View style={[styles.page, styles.fixed]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.xl,
  },
  fixed: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xs },
});
