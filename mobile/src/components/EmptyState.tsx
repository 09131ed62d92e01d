import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { PedicabIllustration } from './artwork/PedicabIllustration';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the illustration where there is little room. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, message, icon, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.iconTile}>
          <Icon name={icon} size={32} color="textSecondary" />
        </View>
      ) : (
        <PedicabIllustration width={240} />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant={icon ? 'body' : 'title'} weight="semibold" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant={icon ? 'label' : 'body'} color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Button
          label={action.label}
          variant={icon ? 'tonal' : 'primary'}
          size={icon ? 'small' : 'regular'}
          onPress={() => action.onPress()}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  iconTile: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.card },
  texts: { gap: spacing.xs, maxWidth: 340 },
  button: { paddingHorizontal: spacing.xxl },
}));
