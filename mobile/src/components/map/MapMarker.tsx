import { type ComponentRef, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import { toLatLng } from './latLng';
import type { MapMarkerProps } from './types';
import { useMarkerPosition } from './useMarkerPosition';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function MapMarker({
  position,
  accessibilityLabel,
  testID,
  zIndex,
  glides = false,
  appearanceKey,
  onPress,
  children,
}: MapMarkerProps) {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const [initialCoordinate] = useState(() => toLatLng(position));

  useMarkerPosition(position, glides, (next) => markerRef.current?.setCoordinates(toLatLng(next)));
  useEffect(() => markerRef.current?.redraw(), [appearanceKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={initialCoordinate}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={false}
      accessible
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={onPress ? 'button' : 'image'}
      testID={testID}
      onPress={onPress}
    >
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
}
