import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Chip } from '@/components/Chip';
import { FormTextField } from '@/components/FormField';
import { useSubmit } from '@/hooks/useSubmit';
import { spacing } from '@/theme';
import { requiredText } from '@/utils/validation';

import { ActionDialog, type ActionDialogProps } from './ActionDialog';

const MAX_REASON_LENGTH = 300;

export const reasonSchema = requiredText(MAX_REASON_LENGTH);
const requiredSchema = z.object({ reason: reasonSchema });
const optionalSchema = z.object({ reason: z.string().trim().max(MAX_REASON_LENGTH, 'too_long') });

export interface ReasonDialogProps extends Omit<
  ActionDialogProps,
  'submission' | 'isDirty' | 'children'
> {
  hint?: string;
  /** Common reasons, which fill the field when pressed. */
  suggestions?: string[];
  isReasonOptional?: boolean;
  /** A rejection is shown in the dialog; the caller closes it on success. */
  onSubmit: (reason: string) => Promise<unknown>;
  children?: ReactNode;
}

/** Asks for the reason that is recorded with an operator's action. */
export function ReasonDialog({
  hint,
  suggestions = [],
  isReasonOptional = false,
  onSubmit,
  children,
  ...dialogProps
}: ReasonDialogProps) {
  const { t } = useTranslation('support');
  const form = useForm({
    defaultValues: { reason: '' },
    resolver: zodResolver(isReasonOptional ? optionalSchema : requiredSchema),
  });
  const submission = useSubmit(form, ({ reason }) => onSubmit(reason));

  return (
    <ActionDialog {...dialogProps} submission={submission} isDirty={form.formState.isDirty}>
      {children}
      <FormTextField
        control={form.control}
        name="reason"
        label={t(isReasonOptional ? 'reason.optionalLabel' : 'reason.label')}
        hint={hint ?? t('reason.hint')}
        autoFocus
        autoComplete="off"
        onSubmitEditing={dialogProps.isSubmitDisabled ? undefined : submission.submit}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => form.setValue('reason', suggestion, { shouldValidate: true })}
            />
          ))}
        </View>
      )}
    </ActionDialog>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
