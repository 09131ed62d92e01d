import { useState } from 'react';

import { fontFamilies, typography, useTheme } from '@/theme';
import { formatParisDate, parseParisDateTime } from '@/utils/dates';

import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { fieldControlStyle, FieldFrame } from './FieldFrame';

const inputFormats = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** The browser's date input, whose wall-clock value is interpreted in Europe/Paris. */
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
  const { colors, scheme } = useTheme();
  // Holds incomplete input while the field has focus; null otherwise.
  const [editedText, setEditedText] = useState<string | null>(null);
  const { type, pattern } = inputFormats[mode];
  const { paddingHorizontal, ...controlStyle } = fieldControlStyle;

  function formatInputValue(date: Date | null | undefined): string {
    return date ? formatParisDate(date, pattern) : '';
  }

  function handleChange(text: string) {
    setEditedText(text);
    const date = parseParisDateTime(text);
    if (date) onChange(date);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={editedText !== null}>
      <input
        type={type}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={editedText ?? formatInputValue(value)}
        min={formatInputValue(minimumDate)}
        max={formatInputValue(maximumDate)}
        onFocus={(event) => setEditedText(event.target.value)}
        onBlur={() => setEditedText(null)}
        onChange={(event) => handleChange(event.target.value)}
        style={{
          ...controlStyle,
          position: 'relative',
          boxSizing: 'border-box',
          width: '100%',
          paddingInline: paddingHorizontal,
          border: 0,
          outline: 0,
          background: 'transparent',
          color: colors.text,
          colorScheme: scheme,
          fontFamily: fontFamilies.regular,
          fontSize: typography.body.fontSize,
        }}
      />
    </FieldFrame>
  );
}
