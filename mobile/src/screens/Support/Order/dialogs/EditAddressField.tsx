import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { translateFieldError } from '@/api/errors';
import type { TripControl } from '@/components/order/tripSchema';
import { TextField } from '@/components/TextField';
import { type Address, type Coordinates, toAddress } from '@/location/coordinates';
import { AddressResults } from '@/screens/Customer/Addresses/AddressResults';
import { MAX_QUERY_LENGTH, useAddressSearch } from '@/screens/Customer/Addresses/useAddressSearch';
import type { AddressField } from '@/stores/orderDraft';

import { selectAllText } from '../../components/selectAllText';

interface EditAddressFieldProps {
  control: TripControl;
  name: AddressField;
  near: Coordinates;
  isLocked: boolean;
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
  const query = value ? '' : typedText;
  const search = useAddressSearch(query, near);
  const errorCode = error?.message ?? previewError;

  function selectAddress(address: Address) {
    onChange(toAddress(address));
    inputRef.current?.focus();
  }

  function handleEnter() {
    const firstResult = search.data?.[0];
    if (value) onSubmit();
    else if (firstResult && !search.isPlaceholderData) selectAddress(firstResult);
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
        autoFocus={name === 'pickup'}
        onFocus={selectAllText}
        blurOnSubmit={false}
        onChangeText={(text) => {
          setTypedText(text);
          onChange(null);
        }}
        onSubmitEditing={handleEnter}
      />
      <AddressResults query={query} near={near} onSelect={selectAddress} />
    </>
  );
}
