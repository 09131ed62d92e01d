import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { translateFieldError } from '@/api/errors';
import { searchAddressesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import type { TripControl } from '@/components/order/tripSchema';
import { TextField } from '@/components/TextField';
import { findCityAt, isInCity, useCities } from '@/location/cities';
import { type Address, type Coordinates, toAddress } from '@/location/coordinates';
import { AddressResults } from '@/screens/Customer/Addresses/AddressResults';
import { isSearchableQuery, MAX_QUERY_LENGTH } from '@/screens/Customer/Addresses/useAddressSearch';
import type { AddressField } from '@/stores/orderDraft';

import { selectAllText } from '../../components/selectAllText';

interface EditAddressFieldProps {
  control: TripControl;
  name: AddressField;
  near: Coordinates;
  isLocked: boolean;
  autoFocus: boolean;
  /** The field error code with which the server refused to price this address. */
  previewError: string | undefined;
  /** Called by Enter once an address has been chosen. */
  onSubmit: () => void;
}

/** Typing clears the form's address until a result is chosen; Enter chooses the first one. */
export function EditAddressField({
  control,
  name,
  near,
  isLocked,
  autoFocus,
  previewError,
  onSubmit,
}: EditAddressFieldProps) {
  const { t } = useTranslation(['support', 'common']);
  const inputRef = useRef<TextInput>(null);
  const [typedText, setTypedText] = useState('');
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const city = findCityAt(useCities(), near);
  const query = value ? '' : typedText;
  // Enter can precede the debounced search, when the results on screen belong to an earlier text.
  const search = useMutation({
    mutationFn: (text: string) =>
      queryClient.fetchQuery(
        searchAddressesOptions({ query: { q: text, lat: near.lat, lon: near.lon } }),
      ),
  });
  const errorCode = error?.message ?? previewError;

  function selectAddress(address: Address) {
    search.reset();
    onChange(toAddress(address));
    inputRef.current?.focus();
  }

  /** `AddressResults` lists the results inside `city` first. */
  function selectFirstResult(results: Address[]) {
    const firstResult = results.find((result) => city && isInCity(city, result)) ?? results[0];
    if (firstResult) selectAddress(firstResult);
  }

  function handleEnter() {
    if (value) return onSubmit();
    if (!isSearchableQuery(query)) return;
    search.mutate(query.trim(), { onSuccess: selectFirstResult });
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label={t(`common:route.${name}`)}
        value={value?.address ?? typedText}
        error={
          errorCode === 'required'
            ? t('edit.chooseAddress')
            : errorCode && translateFieldError(errorCode)
        }
        hint={isLocked ? t('edit.locked') : undefined}
        readOnly={isLocked}
        maxLength={MAX_QUERY_LENGTH}
        autoComplete="off"
        autoFocus={autoFocus}
        onFocus={selectAllText}
        blurOnSubmit={false}
        onChangeText={(text) => {
          search.reset();
          setTypedText(text);
          onChange(null);
        }}
        onSubmitEditing={handleEnter}
      />
      <AddressResults query={query} near={near} city={city} onSelect={selectAddress} />
    </>
  );
}
