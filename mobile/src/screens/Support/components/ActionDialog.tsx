import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { confirmDiscard } from '@/components/ConfirmDialog';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import type { useSubmit } from '@/hooks/useSubmit';
import { spacing } from '@/theme';

export interface ActionDialogProps {
  title: string;
  submitLabel: string;
  submission: ReturnType<typeof useSubmit>;
  /** Closing then asks for confirmation. */
  isDirty: boolean;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  width?: number;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog around a form, with its error and its buttons below the scrolling content. */
export function ActionDialog({
  title,
  submitLabel,
  submission,
  isDirty,
  isDestructive = false,
  isSubmitDisabled = false,
  width = 520,
  onClose,
  children,
}: ActionDialogProps) {
  const { t } = useTranslation();
  const { submit, isSubmitting, errorMessage } = submission;

  async function requestClose() {
    if (isSubmitting) return;
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <View style={styles.buttons}>
        <Button label={t('actions.back')} variant="secondary" size="small" onPress={requestClose} />
        <Button
          label={submitLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          size="small"
          isLoading={isSubmitting}
          disabled={isSubmitDisabled}
          onPress={submit}
        />
      </View>
    </>
  );
  return (
    <Dialog isVisible title={title} width={width} footer={footer} onClose={requestClose}>
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
