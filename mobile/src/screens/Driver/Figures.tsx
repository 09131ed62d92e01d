import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayFigures } from '@/api/generated';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { spacing } from '@/theme';
import { formatDistance } from '@/utils/format';
import { formatCents } from '@/utils/money';

interface FiguresProps {
  title: string;
  figures: Omit<DayFigures, 'date'>;
  children?: ReactNode;
}

/** The takings, order count and distance of a period. */
export function Figures({ title, figures, children }: FiguresProps) {
  const { t } = useTranslation('driver');
  const isSmallScreen = useIsSmallScreen();
  const cells = [
    { label: t('figures.revenue'), value: formatCents(figures.revenueCents) },
    { label: t('figures.orders'), value: String(figures.orderCount) },
    { label: t('figures.distance'), value: formatDistance(figures.distanceM) },
  ];
  return (
    <Card style={styles.card}>
      <Text variant="label" weight="medium" color="accent">
        {title}
      </Text>
      <View style={styles.cells}>
        {cells.map(({ label, value }) => (
          <View key={label} accessible role="group" aria-label={`${label}, ${value}`}>
            <Text variant={isSmallScreen ? 'body' : 'title'} weight="semibold" isTabular>
              {value}
            </Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    columnGap: spacing.lg,
  },
});
