import type { MapStyleElement } from 'react-native-maps';

import type { Colors } from '@/theme';

/** The theme's map palette for Android. Apple Maps accepts only a light or dark appearance. */
export function buildGoogleMapStyle(colors: Colors): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  const buildFill = (featureType: string, color: string) => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ visibility: 'on' }, { color }],
  });
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapGround }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapGround }] },
    { featureType: 'poi', stylers: hidden },
    { featureType: 'transit.line', stylers: hidden },
    buildFill('poi.park', colors.mapPark),
    buildFill('water', colors.mapWater),
    buildFill('road', colors.mapRoad),
    buildFill('road.arterial', colors.mapMainRoad),
    buildFill('road.highway', colors.mapMainRoad),
  ];
}
