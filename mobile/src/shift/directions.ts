import { Linking, Platform } from 'react-native';

import { showToast } from '@/components/Toast';
import { i18n } from '@/i18n';
import type { Coordinates } from '@/location/coordinates';

/** Apple Maps has accepted `/directions` URLs since iOS 18.4. */
function supportsUnifiedMapsUrls(): boolean {
  const [major = 0, minor = 0] = String(Platform.Version).split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

function buildDirectionsUrl({ lat, lon }: Coordinates): string {
  if (Platform.OS !== 'ios') {
    return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=bicycling`;
  }
  return supportsUnifiedMapsUrls()
    ? `https://maps.apple.com/directions?destination=${lat},${lon}&mode=cycling`
    : `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=c`;
}

/** Opens cycling directions to `destination` in the phone's maps app. */
export function openDirections(destination: Coordinates): void {
  Linking.openURL(buildDirectionsUrl(destination)).catch(() =>
    showToast(i18n.t('driver:order.directionsFailed'), 'error'),
  );
}
