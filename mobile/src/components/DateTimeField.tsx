import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';
import { formatDate, formatRelativeDateTime, SERVICE_TIME_ZONE } from '@/utils/dates';
import { getLocale } from '@/utils/locale';

import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { fieldControlStyle, FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Picks and displays a date in Europe/Paris, whatever the device's time zone. */
export function DateTimeField({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  mode = 'datetime',
  error,
  hint,
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const pickerProps = {
    value: value ?? minimumDate ?? new Date(),
    minimumDate,
    maximumDate,
    timeZoneName: SERVICE_TIME_ZONE,
  };
  const formatValue = mode === 'date' ? formatDate : formatRelativeDateTime;
  const text = value ? formatValue(value) : t('dateTime.placeholder');

  // Android has no combined picker: the time dialog follows the date dialog.
  function openAndroidTimeDialog(date: Date) {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: true,
      timeZoneName: SERVICE_TIME_ZONE,
      onValueChange: (_event, dateTime) => onChange(dateTime),
    });
  }

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        mode: 'date',
        onValueChange: (_event, date) => (mode === 'date' ? onChange : openAndroidTimeDialog)(date),
      });
      return;
    }
    // The iOS wheel emits no event for the value that it opens on.
    if (!value) onChange(pickerProps.value);
    setIsExpanded(!isExpanded);
  }

  return (
    <View>
      <FieldFrame label={label} error={error} hint={hint} isFocused={isExpanded}>
        <Touchable aria-label={`${label}, ${text}`} onPress={openPicker} style={styles.control}>
          <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
            {text}
          </Text>
          <View style={styles.icon}>
            <Icon name="calendar-clock-outline" color="textSecondary" />
          </View>
        </Touchable>
      </FieldFrame>
      {isExpanded && (
        <DateTimePicker
          {...pickerProps}
          testID="date-time-picker"
          mode={mode}
          display="spinner"
          locale={getLocale()}
          themeVariant={scheme}
          onValueChange={(_event, date) => onChange(date)}
          style={styles.picker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { ...fieldControlStyle, flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  icon: { marginTop: -spacing.lg },
  picker: { alignSelf: 'center' },
});
