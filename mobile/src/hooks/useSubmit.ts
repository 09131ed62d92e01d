import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { applyServerErrors, getErrorMessage } from '@/api/errors';

/**
 * Validates `form`, then calls `submitValues`. A refusal is shown beside the fields that it
 * names, or else returned as `errorMessage`.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitValues: (values: Output) => Promise<unknown>,
) {
  const { isSubmitting, errors } = form.formState;
  const validateAndSubmit = form.handleSubmit(async (values) => {
    try {
      await submitValues(values);
    } catch (error) {
      if (!applyServerErrors(error, form))
        form.setError('root', { message: getErrorMessage(error) });
    }
  });

  function submit() {
    // The keyboard's submit key stays active while the button is disabled.
    if (!isSubmitting) void validateAndSubmit();
  }

  return { submit, isSubmitting, errorMessage: errors.root?.message };
}
