import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPhoneField, FormTextField } from '@/components/FormField';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { formatDuration } from '@/utils/format';
import { MAX_NAME_LENGTH } from '@/utils/validation';

import { ParcelSizeField } from './ParcelSizeField';
import { isParcelType, MAX_NOTE_LENGTH, type TripControl } from './tripSchema';

const PASSENGER_COUNTS = [1, 2];
const TOUR_MINUTES = [30, 60, 90, 120];

interface TripFieldProps {
  control: TripControl;
  disabled?: boolean;
}

function PassengersField({ control, disabled }: TripFieldProps) {
  const { t } = useTranslation(['ordering', 'common']);
  const { value, onChange } = useController({ control, name: 'passengers' }).field;
  return (
    <>
      <SectionTitle>{t('fields.passengers')}</SectionTitle>
      <SegmentedControl
        label={t('fields.passengers')}
        options={PASSENGER_COUNTS.map((count) => ({
          value: count,
          label: t('common:passengerCount', { count }),
        }))}
        value={value}
        onChange={onChange}
        disabled={disabled}
      />
    </>
  );
}

function TourMinutesField({ control, disabled }: TripFieldProps) {
  const { t } = useTranslation('ordering');
  const { value, onChange } = useController({ control, name: 'tourMinutes' }).field;
  return (
    <>
      <SectionTitle>{t('fields.tourMinutes')}</SectionTitle>
      <SegmentedControl<number>
        label={t('fields.tourMinutes')}
        options={TOUR_MINUTES.map((minutes) => ({
          value: minutes,
          label: formatDuration(minutes * 60),
        }))}
        value={value}
        onChange={onChange}
        disabled={disabled}
      />
      <Text variant="caption" color="textSecondary">
        {t('fields.tourHint')}
      </Text>
    </>
  );
}

// Autofill is off because it would offer the customer's own details for another person.
const nameInputProps = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  maxLength: MAX_NAME_LENGTH,
} as const;

function ContactFields({
  control,
  disabled,
  contact,
}: TripFieldProps & { contact: 'meetContact' | 'recipient' }) {
  const { t } = useTranslation('ordering');
  return (
    <>
      <SectionTitle>{t(`fields.${contact}`)}</SectionTitle>
      <FormTextField
        control={control}
        name={`${contact}Name`}
        label={t('fields.name')}
        readOnly={disabled}
        {...nameInputProps}
      />
      <FormPhoneField
        control={control}
        name={`${contact}Phone`}
        label={t('fields.phone')}
        autoComplete="off"
        readOnly={disabled}
      />
    </>
  );
}

/** The fields that belong to the form's order type. The parent sets the gap between them. */
export function TripFields(props: TripFieldProps) {
  const { t } = useTranslation('ordering');
  const type = useWatch({ control: props.control, name: 'type' });
  if (isParcelType(type)) {
    return (
      <>
        <SectionTitle>{t('fields.parcelSize')}</SectionTitle>
        <ParcelSizeField {...props} />
        <ContactFields {...props} contact="recipient" />
      </>
    );
  }
  return (
    <>
      {type === 'tour' && <TourMinutesField {...props} />}
      {type === 'child' && (
        <>
          <SectionTitle>{t('fields.child')}</SectionTitle>
          <FormTextField
            control={props.control}
            name="childName"
            label={t('fields.childName')}
            readOnly={props.disabled}
            {...nameInputProps}
          />
          <ContactFields {...props} contact="meetContact" />
        </>
      )}
      <PassengersField {...props} />
    </>
  );
}

export function NoteField({
  control,
  disabled,
  autoFocus,
}: TripFieldProps & { autoFocus?: boolean }) {
  const { t } = useTranslation('ordering');
  const note = useWatch({ control, name: 'note' });
  return (
    <FormTextField
      control={control}
      name="note"
      label={t('fields.noteLabel')}
      placeholder={t('fields.notePlaceholder')}
      hint={`${note.length} / ${MAX_NOTE_LENGTH}`}
      multiline
      autoFocus={autoFocus}
      readOnly={disabled}
    />
  );
}
