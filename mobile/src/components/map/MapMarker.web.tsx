import { Marker } from 'maplibre-gl';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import { MapLibreContext } from './maplibre';
import type { MapMarkerProps } from './types';
import { useMarkerPosition } from './useMarkerPosition';

export function MapMarker({
  position,
  accessibilityLabel,
  testID,
  zIndex,
  glides = false,
  onPress,
  children,
}: MapMarkerProps) {
  const map = use(MapLibreContext);
  const [marker] = useState(() => {
    const element = document.createElement(onPress ? 'button' : 'div');
    element.setAttribute('role', onPress ? 'button' : 'img');
    return new Marker({ element, subpixelPositioning: glides }).setLngLat(position);
  });
  const handleClick = useEffectEvent(() => onPress?.());

  useMarkerPosition(position, glides, (next) => marker.setLngLat(next));

  useEffect(() => {
    const element = marker.getElement();
    element.setAttribute('aria-label', accessibilityLabel);
    element.setAttribute('data-testid', testID);
    element.style.setProperty('z-index', String(zIndex));
  }, [marker, accessibilityLabel, testID, zIndex]);

  useEffect(() => {
    if (!map) return;
    const listener = () => handleClick();
    marker.addTo(map).getElement().addEventListener('click', listener);
    return () => marker.remove().getElement().removeEventListener('click', listener);
  }, [map, marker]);

  return createPortal(children, marker.getElement());
}
