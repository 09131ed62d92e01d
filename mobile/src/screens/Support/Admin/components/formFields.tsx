import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { translateFieldError } from '@/api/errors';
import { DateTimeField } from '@/components/DateTimeField';
import { FieldError } from '@/components/FieldError';
import { FormTextField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';
import { formatDate, formatRelativeDateTime } from '@/utils/dates';

import { Select } from '../../components/Select';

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

export function FieldCaption({ children }: { children: ReactNode }) {
  return (
    <Text variant="caption" color="textSecondary" style={styles.caption}>
      {children}
    </Text>
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: BoundFieldProps<Values, Output> & {
  options: { value: string; label: string }[];
}) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View style={styles.choice}>
      <FieldCaption>{label}</FieldCaption>
      <Select label={label} options={options} value={value} onChange={onChange} />
      <FieldError message={error && translateFieldError(error.message)} />
      {hint !== undefined && <FieldCaption>{hint}</FieldCaption>}
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: spacing.md },
  choice: { gap: spacing.xs },
  caption: { paddingHorizontal: spacing.xs },
});
