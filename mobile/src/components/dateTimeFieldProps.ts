export interface DateTimeFieldProps {
  label: string;
  value: Date | null;
  onChange: (value: Date) => void;
  minimumDate?: Date;
  maximumDate?: Date;
  mode?: 'datetime' | 'date';
  error?: string;
  hint?: string;
}
