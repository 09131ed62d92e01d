import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { SectionTitle } from '@/components/SectionTitle';
import type { Address } from '@/location/coordinates';

import { CurrentPositionRow } from './CurrentPositionRow';
import { KnownAddressRow } from './KnownAddressRow';
import { useKnownAddresses } from './useKnownAddresses';

interface AddressSuggestionsProps {
  onSelect: (address: Address) => void;
  onSelectKnown: (address: Address) => void;
  onPickOnMap: () => void;
}

/** What the search screen offers before the customer types. */
export function AddressSuggestions({
  onSelect,
  onSelectKnown,
  onPickOnMap,
}: AddressSuggestionsProps) {
  const { t } = useTranslation('home');
  const { saved, recent } = useKnownAddresses();
  const sections = [
    { title: t('search.saved'), items: saved },
    { title: t('search.recent'), items: recent },
  ].filter(({ items }) => items.length > 0);

  return (
    <View>
      <CurrentPositionRow onSelect={onSelect} />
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
