import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import type { Address } from '@/location/coordinates';
import { useOrderDraftStore } from '@/stores/orderDraft';

/** Offers the device's address; nothing while the position is unknown or approximate. */
export function CurrentPositionRow({ onSelect }: { onSelect: (address: Address) => void }) {
  const { t } = useTranslation('home');
  const deviceAddress = useOrderDraftStore((state) => state.deviceAddress);
  if (!deviceAddress) return null;
  return (
    <ListRow
      icon="crosshairs-gps"
      title={t('search.currentPosition')}
      subtitle={deviceAddress.address}
      trailing={null}
      onPress={() => onSelect(deviceAddress)}
    />
  );
}
