import { formatPhone } from '@/utils/phone';

import { TextField, type TextFieldProps } from './TextField';

const MAX_PHONE_LENGTH = 30;

/** Formats its value on blur only: rewriting a controlled input while typing drops keystrokes. */
export function PhoneField({ value = '', onChangeText, onBlur, ...props }: TextFieldProps) {
  return (
    <TextField
      inputMode="tel"
      autoComplete="tel"
      maxLength={MAX_PHONE_LENGTH}
      value={value}
      onChangeText={onChangeText}
      onBlur={(event) => {
        const formattedValue = formatPhone(value);
        if (formattedValue !== value) onChangeText?.(formattedValue);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
