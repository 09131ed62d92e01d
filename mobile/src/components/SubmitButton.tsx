import type { useSubmit } from '@/hooks/useSubmit';

import { Button } from './Button';
import { Notice } from './Notice';

interface SubmitButtonProps {
  label: string;
  submission: ReturnType<typeof useSubmit>;
}

/** A form's main button, below the error that belongs to none of its fields. */
export function SubmitButton({ label, submission }: SubmitButtonProps) {
  const { submit, isSubmitting, errorMessage } = submission;
  return (
    <>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button label={label} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
