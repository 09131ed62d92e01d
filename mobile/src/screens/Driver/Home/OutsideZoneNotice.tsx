import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { findCityAt } from '@/location/cities';
import { useDriverPositionStore } from '@/stores/driverPosition';

import { useDriverCity } from './useDriverCity';

/** Renders nothing inside the zone of the driver's city, or without a position. */
export function OutsideZoneNotice() {
  const { t } = useTranslation('driver');
  const city = useDriverCity();
  const position = useDriverPositionStore((state) => state.position);
  if (!city || !position || findCityAt([city], position)) return null;
  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      message={t('duty.outsideZone', { city: city.name })}
    />
  );
}
