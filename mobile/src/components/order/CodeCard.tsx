import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { createStyles, radius, spacing } from '@/theme';

interface CodeCardProps {
  title: string;
  hint: string;
  code: string;
  /** Highlights the code that the driver is about to ask for. */
  isDue?: boolean;
  testID: string;
}

export function CodeCard({ title, hint, code, isDue = false, testID }: CodeCardProps) {
  const styles = useStyles();
  const digits = [...code];
  return (
    <Card
      accessible
      role="group"
      // The spaces make a screen reader dictate the digits instead of reading a number.
      aria-label={`${title}, ${digits.join(' ')}, ${hint}`}
      style={[styles.card, isDue && styles.dueCard]}
    >
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </View>
      <View style={styles.digits} testID={testID}>
        {digits.map((digit, index) => (
          <View key={index} style={styles.digit}>
            <Text variant="title" color={isDue ? 'accent' : 'text'}>
              {digit}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  dueCard: { backgroundColor: colors.accentSurface },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  digits: { flexDirection: 'row', gap: spacing.xs },
  digit: {
    minWidth: spacing.xxxl,
    alignItems: 'center',
    padding: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.sheet,
  },
}));
