import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyles, radius, spacing } from '@/theme';

interface HomePromptProps {
  icon: IconName;
  title: string;
  message: string;
  /** The first action is the primary one. */
  actions: { label: string; onPress: () => void }[];
}

/** A step that the customer must take before ordering. */
export function HomePrompt({ icon, title, message, actions }: HomePromptProps) {
  const styles = useStyles();
  return (
    <View style={styles.card} testID="home-prompt">
      <View style={styles.header} accessible aria-live="polite">
        <Icon name={icon} color="accent" />
        <View style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          <Text variant="label" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }, index) => (
          <Button
            key={label}
            label={label}
            size="small"
            variant={index === 0 ? 'primary' : 'surface'}
            style={styles.action}
            onPress={onPress}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.md,
    gap: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
}));
