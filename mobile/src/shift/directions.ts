import { Linking, Platform } from 'react-native';

import { showToast } from '@/components/Toast';
import { i18n } from '@/i18n';
import type { Coordinates } from '@/location/coordinates';

/** Opens cycling directions to `destination` in the phone's maps app. */
export function openDirections({ lat, lon }: Coordinates): void {
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/directions?destination=${lat},${lon}&mode=cycling`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=bicycling`;
  Linking.openURL(url).catch(() => showToast(i18n.t('driver:order.directionsFailed'), 'error'));
}
