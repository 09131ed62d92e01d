import type { ComponentType } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { translateFieldError } from '@/api/errors';

import { PhoneField } from './PhoneField';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to the react-hook-form field `name`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  fieldComponent: Field = TextField,
  ...props
}: FormFieldProps<Values, Output> & { fieldComponent?: ComponentType<TextFieldProps> }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && translateFieldError(error.message)}
      {...props}
    />
  );
}

export function FormPhoneField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  return <FormTextField fieldComponent={PhoneField} {...props} />;
}
