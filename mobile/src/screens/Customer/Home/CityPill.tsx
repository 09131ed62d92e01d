import { useTranslation } from 'react-i18next';

import { buildFloatingPillStyle } from '@/components/floatingPill';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStyles, sizes } from '@/theme';
import { formatDuration } from '@/utils/format';

interface CityPillProps {
  cityName?: string;
  /** The nearest available driver's travel time; absent when unknown. */
  etaS?: number | null;
  onPress: () => void;
}

export function CityPill({ cityName, etaS, onPress }: CityPillProps) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const hasArrivalTime = cityName !== undefined && typeof etaS === 'number';
  const label = hasArrivalTime
    ? t('city.withArrival', { cityName, duration: formatDuration(Math.max(etaS, 1)) })
    : (cityName ?? t('city.unknown'));

  return (
    <Touchable
      testID="city-pill"
      accessibilityHint={t('city.choose')}
      style={styles.pill}
      onPress={onPress}
    >
      <Icon name="map-marker-outline" size={sizes.smallIcon} color="accent" />
      <Text variant="label" weight="medium" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  pill: buildFloatingPillStyle(theme),
  label: { flexShrink: 1 },
}));
