import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DriverPosition } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { VehicleMarker } from '@/components/map';
import { Text } from '@/components/Text';
import { useHasPassed } from '@/hooks/useHasPassed';
import { useIsOffline } from '@/stores/connectivity';
import { spacing } from '@/theme';
import { formatTime } from '@/utils/dates';
import { formatDuration } from '@/utils/format';

export const POSITION_DELAY_THRESHOLD_MS = 60_000;

interface PositionProps {
  position: DriverPosition;
}

export function useIsDelayed(position: DriverPosition | null): boolean {
  return useHasPassed(position?.at, POSITION_DELAY_THRESHOLD_MS);
}

export function DriverMarker({ position, driverName }: PositionProps & { driverName: string }) {
  const { t } = useTranslation('tracking');
  return (
    <VehicleMarker
      position={position}
      isStale={useIsDelayed(position)}
      accessibilityLabel={t('position.vehicle', { driverName })}
    />
  );
}

/** Renders nothing rather than an estimate made from an outdated position. */
export function ArrivalEstimate({ position }: PositionProps) {
  const { t } = useTranslation('tracking');
  const isDelayed = useIsDelayed(position);
  if (isDelayed || position.etaS === null) return null;
  const duration = formatDuration(Math.max(position.etaS, 1));
  return (
    <View accessible role="timer" aria-label={t('position.estimate', { duration })}>
      <Text variant="display" color="accent">
        {duration}
      </Text>
    </View>
  );
}

/** Gives the time of `position` when it is delayed or the device is offline. */
export function PositionAge({ position }: PositionProps) {
  const { t } = useTranslation('tracking');
  const isDelayed = useIsDelayed(position);
  const isOffline = useIsOffline();
  if (!isDelayed && !isOffline) return null;
  return (
    <View accessible role="status" style={styles.row}>
      {isDelayed && (
        <Badge tone="warning" icon="clock-alert-outline" label={t('position.delayed')} />
      )}
      <Text variant="caption" color="textSecondary">
        {t('position.lastKnown', { time: formatTime(position.at) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
