import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { TextField } from '@/components/TextField';
import type { Address } from '@/location/coordinates';

import { AddressResults } from './AddressResults';
import { CurrentPositionRow } from './CurrentPositionRow';
import { MAX_QUERY_LENGTH } from './useAddressSearch';
import { useCurrentCity } from './useCurrentCity';

interface AddressSearchFieldProps {
  value: Address | null;
  error?: string;
  /** Called with null when the customer edits the text, which then has no coordinates. */
  onChange: (address: Address | null) => void;
}

/** A form field that lists its search results under itself. */
export function AddressSearchField({ value, error, onChange }: AddressSearchFieldProps) {
  const { t } = useTranslation('home');
  const { position } = useCurrentCity();
  const [query, setQuery] = useState('');

  function handleSelect(address: Address) {
    Keyboard.dismiss();
    onChange(address);
  }

  return (
    <View>
      <TextField
        label={t('saved.address')}
        value={value?.address ?? query}
        error={error}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={(text) => {
          setQuery(text);
          onChange(null);
        }}
      />
      {!value && <AddressResults query={query} near={position} onSelect={handleSelect} />}
      {!value && query === '' && <CurrentPositionRow onSelect={handleSelect} />}
    </View>
  );
}
