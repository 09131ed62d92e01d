import { useTranslation } from 'react-i18next';

import type { StaffCity } from '@/api/generated';
import { saveFile } from '@/api/saveFile';
import { Button } from '@/components/Button';

/** Saves the current zone, so that an administrator can adjust it instead of drawing it again. */
export function ZoneExport({ city: { name, zone } }: { city: StaffCity }) {
  const { t } = useTranslation('admin');

  function saveZone() {
    const features = [{ type: 'Feature', properties: { name }, geometry: zone }];
    const content = new TextEncoder().encode(
      JSON.stringify({ type: 'FeatureCollection', features }),
    );
    return saveFile(content, `${name}.geojson`, 'application/geo+json');
  }

  return (
    <Button
      label={t('zone.download')}
      icon="tray-arrow-down"
      variant="secondary"
      size="small"
      onPress={saveZone}
    />
  );
}
