import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FormTextField } from '@/components/FormField';
import { NoteField } from '@/components/order/TripFields';
import type { TripControl } from '@/components/order/tripSchema';
import { spacing } from '@/theme';

import { discountInputProps } from '../Quote/discountInputProps';

type OptionalFieldName = 'note' | 'discountCode';

/** A field opens from its chip, or by itself when it has a value, and then stays open. */
function useOptionalField(control: TripControl, name: OptionalFieldName) {
  const hasValue = useWatch({ control, name }) !== '';
  const [openedBy, setOpenedBy] = useState<'chip' | 'value' | null>(null);
  if (hasValue && openedBy === null) setOpenedBy('value');
  return {
    isOpen: openedBy !== null,
    autoFocus: openedBy === 'chip',
    openField: () => setOpenedBy('chip'),
  };
}

interface OptionalFieldsProps {
  control: TripControl;
  disabled: boolean;
  onSubmit: () => void;
}

export function OptionalFields({ control, disabled, onSubmit }: OptionalFieldsProps) {
  const { t } = useTranslation('ordering');
  const note = useOptionalField(control, 'note');
  const code = useOptionalField(control, 'discountCode');
  return (
    <>
      {note.isOpen && (
        <NoteField control={control} disabled={disabled} autoFocus={note.autoFocus} />
      )}
      {code.isOpen && (
        <FormTextField
          control={control}
          name="discountCode"
          label={t('fields.discountCode')}
          autoFocus={code.autoFocus}
          readOnly={disabled}
          onSubmitEditing={onSubmit}
          {...discountInputProps}
        />
      )}
      <View style={styles.chips}>
        {!note.isOpen && (
          <Chip
            icon="note-text-outline"
            label={t('fields.note')}
            disabled={disabled}
            onPress={note.openField}
            style={styles.chip}
          />
        )}
        {!code.isOpen && (
          <Chip
            icon="ticket-percent-outline"
            label={t('fields.discountCode')}
            disabled={disabled}
            onPress={code.openField}
            style={styles.chip}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1, minWidth: '45%' },
});
