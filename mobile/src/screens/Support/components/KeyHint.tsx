import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createStyles, radius, spacing } from '@/theme';

/** A key of the keyboard, followed by what it does. */
export function KeyHint({ keyName, label }: { keyName: string; label?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <Text variant="caption" color="textSecondary" align="center" style={styles.key}>
        {keyName}
      </Text>
      {label !== undefined && (
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  key: {
    minWidth: spacing.xl,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.small / 2,
    backgroundColor: colors.sheet,
  },
}));
