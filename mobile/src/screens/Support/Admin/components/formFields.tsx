import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { translateFieldError } from '@/api/errors';
import { DateTimeField } from '@/components/DateTimeField';
import { FormTextField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';
import { formatDate, formatRelativeDateTime } from '@/utils/dates';

import { SelectField } from '../../components/Select';

const MAX_NUMBER_LENGTH = 14;

interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export function FormNumberField<Values extends FieldValues, Output>({
  unit,
  ...props
}: BoundFieldProps<Values, Output> & { unit?: '€' | '%'; onSubmitEditing: () => void }) {
  return (
    <FormTextField
      inputMode={unit ? 'decimal' : 'numeric'}
      autoComplete="off"
      maxLength={MAX_NUMBER_LENGTH}
      trailing={
        <Text color="textSecondary" style={styles.unit}>
          {unit}
        </Text>
      }
      {...props}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundFieldProps<Values, Output> & { mode: 'date' | 'datetime' }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <DateTimeField
      value={value}
      onChange={onChange}
      // The input orders day and month by the browser's locale, which may not be the app's.
      hint={props.mode === 'date' ? formatDate(value) : formatRelativeDateTime(value)}
      error={error && translateFieldError(error.message)}
      {...props}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundFieldProps<Values, Output> & {
  options: { value: string; label: string }[];
}) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={value}
      error={error && translateFieldError(error.message)}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: spacing.md },
});
