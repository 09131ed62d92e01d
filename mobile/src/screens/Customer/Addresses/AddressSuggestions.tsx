import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { SectionTitle } from '@/components/SectionTitle';
import { type Address, isSamePosition } from '@/location/coordinates';
import { useOrderDraftStore } from '@/stores/orderDraft';

import { CurrentPositionRow } from './CurrentPositionRow';
import { KnownAddressRow } from './KnownAddressRow';
import { useKnownAddresses } from './useKnownAddresses';

interface AddressSuggestionsProps {
  /** The trip's other address, which the form would refuse for this field. */
  excludedAddress: Address | null;
  onSelect: (address: Address) => void;
  onSelectKnown: (address: Address) => void;
  onPickOnMap: () => void;
}

/** What the search screen offers before the customer types. */
export function AddressSuggestions({
  excludedAddress,
  onSelect,
  onSelectKnown,
  onPickOnMap,
}: AddressSuggestionsProps) {
  const { t } = useTranslation('home');
  const { saved, recent } = useKnownAddresses();
  const deviceAddress = useOrderDraftStore((state) => state.deviceAddress);
  const isOffered = (address: Address) =>
    !excludedAddress || !isSamePosition(address, excludedAddress);
  const sections = [
    { title: t('search.saved'), items: saved.filter(({ address }) => isOffered(address)) },
    { title: t('search.recent'), items: recent.filter(({ address }) => isOffered(address)) },
  ].filter(({ items }) => items.length > 0);

  return (
    <View>
      {deviceAddress && isOffered(deviceAddress) && <CurrentPositionRow onSelect={onSelect} />}
      <ListRow icon="map-outline" title={t('search.pickOnMap')} onPress={onPickOnMap} />
      {sections.map(({ title, items }) => (
        <View key={title}>
          <SectionTitle>{title}</SectionTitle>
          {items.map((item) => (
            <KnownAddressRow key={item.key} item={item} trailing={null} onSelect={onSelectKnown} />
          ))}
        </View>
      ))}
    </View>
  );
}
