import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { radius, sizes, spacing } from '@/theme';

/** The outline of a heading, a card and a button. */
export function SheetSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.column}>
      <View style={styles.heading}>
        <View style={styles.lines}>
          <Skeleton width="60%" height={24} />
          <Skeleton width="80%" height={14} />
        </View>
        <Skeleton width={88} height={36} />
      </View>
      <Skeleton height={100} radius={radius.card} />
      <Skeleton width="70%" height={14} />
      <Skeleton width="50%" height={14} />
      <Skeleton height={sizes.button} radius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
