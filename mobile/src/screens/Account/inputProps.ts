import type { TextInputProps } from 'react-native';

const verbatimInputProps = { autoCapitalize: 'none', autoCorrect: false } satisfies TextInputProps;

export const emailInputProps = {
  ...verbatimInputProps,
  inputMode: 'email',
  autoComplete: 'email',
  // Lets the iOS password manager pair the email with the password.
  textContentType: 'username',
} satisfies TextInputProps;

export const currentPasswordInputProps = {
  ...verbatimInputProps,
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies TextInputProps;

export const newPasswordInputProps = {
  ...verbatimInputProps,
  secureTextEntry: true,
  autoComplete: 'new-password',
} satisfies TextInputProps;

/** Makes the keyboard's submit key call `focusNextField` without closing the keyboard. */
export function getNextFieldProps(focusNextField: () => void) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } satisfies TextInputProps;
}
