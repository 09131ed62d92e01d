import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FactRowProps {
  icon: IconName;
  title?: string;
  text: string;
}

/** One statement of an explanatory list, beside its icon. */
export function FactRow({ icon, title, text }: FactRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.iconTile}>
        <Icon name={icon} color="accent" />
      </View>
      <View style={styles.texts}>
        {title !== undefined && <Text weight="semibold">{title}</Text>}
        <Text variant="label" color={title ? 'textSecondary' : 'text'}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1 },
}));
