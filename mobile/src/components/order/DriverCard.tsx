import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PedicabGlyph } from '@/components/artwork/PedicabGlyph';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { createStyles, radius, sizes, spacing } from '@/theme';
import { callPhone } from '@/utils/callPhone';
import { formatPhone } from '@/utils/phone';

interface DriverCardProps {
  /** A tracking link has no `phone`. */
  driver: { firstName: string; vehicleLabel: string; phone?: string };
}

export function DriverCard({ driver: { firstName, vehicleLabel, phone } }: DriverCardProps) {
  const { t } = useTranslation('tracking');
  const styles = useStyles();
  const isSmallScreen = useIsSmallScreen();
  return (
    <Card style={styles.card} testID="driver-card">
      {!isSmallScreen && (
        <View style={styles.avatar}>
          <PedicabGlyph size={32} color="accent" />
        </View>
      )}
      <View accessible style={[styles.texts, isSmallScreen && styles.indented]}>
        <Text weight="semibold">{phone ? `${firstName} · ${vehicleLabel}` : firstName}</Text>
        <Text variant="label" color="textSecondary">
          {phone ? formatPhone(phone) : vehicleLabel}
        </Text>
      </View>
      {phone ? (
        <IconButton
          icon="phone"
          variant="accent"
          label={t('driver.call', { driverName: firstName })}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  avatar: {
    width: sizes.iconButton,
    height: sizes.iconButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1 },
  indented: { paddingLeft: spacing.xs },
}));
