import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/stores/session';
import { createStyles, radius, sizes, spacing } from '@/theme';

/** The signed-in user's initials, name and email. */
export function IdentityCard() {
  const styles = useStyles();
  const { firstName, lastName, email } = useCurrentUser();
  const initials = [firstName, lastName].map((name) => [...name][0]).join('');
  return (
    <Card style={styles.identity}>
      <View style={styles.avatar} aria-hidden>
        <Text variant="title" color="onAccent" allowFontScaling={false}>
          {initials.toUpperCase()}
        </Text>
      </View>
      <View style={styles.names}>
        <Text weight="semibold">{`${firstName} ${lastName}`}</Text>
        <Text variant="label" color="textSecondary" numberOfLines={2}>
          {email}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatar: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  names: { flex: 1 },
}));
