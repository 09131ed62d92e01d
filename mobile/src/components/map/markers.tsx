import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PedicabGlyph } from '@/components/artwork/PedicabGlyph';
import { Text } from '@/components/Text';
import type { Coordinates } from '@/location/coordinates';
import { createStyles, radius, sizes, spacing, typography, useTheme } from '@/theme';

import { MapMarker } from './MapMarker';
import { PULSE_SIZE, SearchPulse } from './SearchPulse';

const Z_INDEX = { user: 1, nearbyVehicle: 2, address: 3, vehicle: 4, selection: 5 };
const VEHICLE_SIZES = { small: { badge: 34, glyph: 24 }, regular: { badge: 42, glyph: 30 } };
const LABEL_HEIGHT = typography.caption.lineHeight + spacing.xs;

interface PositionProps {
  position: Coordinates;
}

interface SelectableMarkerProps extends PositionProps {
  /** Short text displayed under the marker. */
  label?: string;
  isSelected?: boolean;
  onPress?: () => void;
  testID?: string;
}

interface VehicleMarkerProps extends SelectableMarkerProps {
  accessibilityLabel?: string;
  isStale?: boolean;
  size?: keyof typeof VEHICLE_SIZES;
}

interface OrderMarkerProps extends SelectableMarkerProps {
  accessibilityLabel: string;
  tone?: 'accent' | 'warning';
}

interface CityMarkerProps extends PositionProps {
  name: string;
  showsName: boolean;
}

/** Centres `children` on the marker's position, with room for their shadow and for `label`. */
function MarkerFrame({ label, children }: { label?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, label ? styles.labelledFrame : null]}>
      {children}
      {label ? (
        <View style={styles.label}>
          <Text variant="caption" weight="semibold" numberOfLines={1} allowFontScaling={false}>
            {label}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

export function PickupMarker({
  position,
  isSearching = false,
}: PositionProps & { isSearching?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <MapMarker
      // An iOS marker never shrinks, so a smaller content would be drawn off its centre.
      key={String(isSearching)}
      position={position}
      accessibilityLabel={t('route.pickup')}
      testID="pickup-marker"
      zIndex={Z_INDEX.address}
      appearanceKey={useTheme().scheme}
    >
      <View style={[styles.frame, isSearching && styles.pulseFrame]}>
        {isSearching && <SearchPulse />}
        <View style={styles.dot} />
      </View>
    </MapMarker>
  );
}

export function DropoffMarker({ position }: PositionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <MapMarker
      position={position}
      accessibilityLabel={t('route.dropoff')}
      testID="dropoff-marker"
      zIndex={Z_INDEX.address}
      appearanceKey={useTheme().scheme}
    >
      <MarkerFrame>
        <View style={[styles.dot, styles.square]} />
      </MarkerFrame>
    </MapMarker>
  );
}

/** A served city on the map of France. */
export function CityMarker({ position, name, showsName }: CityMarkerProps) {
  const styles = useStyles();
  return (
    <MapMarker
      position={position}
      accessibilityLabel={name}
      testID="city-marker"
      zIndex={showsName ? Z_INDEX.address : Z_INDEX.user}
      appearanceKey={[useTheme().scheme, showsName].join()}
    >
      <MarkerFrame label={showsName ? name : undefined}>
        <View style={[styles.dot, styles.cityDot]} />
      </MarkerFrame>
    </MapMarker>
  );
}

export function UserMarker({ position }: PositionProps) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  return (
    <MapMarker
      position={position}
      accessibilityLabel={t('map.userPosition')}
      testID="user-marker"
      zIndex={Z_INDEX.user}
      appearanceKey={useTheme().scheme}
    >
      <MarkerFrame>
        <View style={styles.halo} />
        <View style={[styles.dot, styles.userDot]} />
      </MarkerFrame>
    </MapMarker>
  );
}

export function VehicleMarker({
  accessibilityLabel,
  label,
  isStale = false,
  isSelected = false,
  size = 'regular',
  testID = 'vehicle-marker',
  ...markerProps
}: VehicleMarkerProps) {
  const { t } = useTranslation('home');
  const { scheme } = useTheme();
  const styles = useStyles();
  const { badge, glyph } = VEHICLE_SIZES[size];
  const unselectedZIndex = size === 'small' ? Z_INDEX.nearbyVehicle : Z_INDEX.vehicle;
  const unselectedColor = scheme === 'dark' ? 'background' : 'text';
  return (
    <MapMarker
      {...markerProps}
      glides
      accessibilityLabel={accessibilityLabel ?? label ?? t('map.vehicle')}
      testID={testID}
      zIndex={isSelected ? Z_INDEX.selection : unselectedZIndex}
      appearanceKey={[scheme, label, isStale, isSelected].join()}
    >
      <MarkerFrame label={label}>
        <View
          style={[
            styles.vehicle,
            { width: badge, height: badge },
            isSelected && styles.selectedVehicle,
            isStale && styles.stale,
          ]}
        >
          <PedicabGlyph size={glyph} color={isSelected ? 'onAccent' : unselectedColor} />
        </View>
      </MarkerFrame>
    </MapMarker>
  );
}

export function OrderMarker({
  label,
  tone = 'accent',
  isSelected = false,
  testID = 'order-marker',
  ...markerProps
}: OrderMarkerProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <MapMarker
      {...markerProps}
      testID={testID}
      zIndex={isSelected ? Z_INDEX.selection : Z_INDEX.address}
      appearanceKey={[scheme, label, tone, isSelected].join()}
    >
      <MarkerFrame label={label}>
        <View
          style={[styles.dot, { backgroundColor: colors[tone] }, isSelected && styles.selectedDot]}
        />
      </MarkerFrame>
    </MapMarker>
  );
}

const useStyles = createStyles(({ colors, scheme }) => {
  const boxShadow = `0 1px 3px ${colors.shadow}, 0 2px 6px ${colors.shadow}`;
  return {
    frame: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      padding: spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
    },
    // Apple Maps always anchors a marker at its centre, so the label's height is mirrored above.
    labelledFrame: { paddingTop: spacing.sm + spacing.xs + LABEL_HEIGHT, gap: spacing.xs },
    pulseFrame: { width: PULSE_SIZE, height: PULSE_SIZE },
    label: {
      height: LABEL_HEIGHT,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      borderRadius: radius.full,
      backgroundColor: colors.sheet,
      boxShadow,
    },
    dot: {
      width: 22,
      height: 22,
      borderRadius: radius.full,
      borderWidth: 4,
      borderColor: colors.sheet,
      backgroundColor: colors.accent,
      boxShadow,
    },
    square: { borderRadius: 6, backgroundColor: colors.text },
    selectedDot: { width: 30, height: 30 },
    cityDot: { width: 12, height: 12, borderWidth: 2 },
    userDot: { width: 16, height: 16, borderWidth: 3, backgroundColor: colors.textSecondary },
    halo: {
      position: 'absolute',
      inset: 0,
      borderRadius: radius.full,
      backgroundColor: colors.textSecondary,
      opacity: 0.16,
    },
    vehicle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: scheme === 'dark' ? colors.text : colors.sheet,
      boxShadow,
    },
    selectedVehicle: { backgroundColor: colors.accent },
    stale: { opacity: 0.5 },
  };
});
