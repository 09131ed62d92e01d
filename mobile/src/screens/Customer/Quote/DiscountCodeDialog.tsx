import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/TextField';
import { useOrderDraftStore } from '@/stores/orderDraft';

import { discountInputProps } from './discountInputProps';

/** Writes the code to the draft, which requests a new quote. */
export function DiscountCodeDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('ordering');
  const currentCode = useOrderDraftStore(({ draft }) => draft.discountCode);
  const updateDraft = useOrderDraftStore((state) => state.updateDraft);
  const [typedCode, setTypedCode] = useState(currentCode);

  function applyCode(discountCode: string) {
    updateDraft({ discountCode });
    onClose();
  }

  return (
    <Dialog
      isVisible
      title={t(currentCode ? 'quote.changeCode' : 'quote.addCode')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('quote.applyCode')} onPress={() => applyCode(typedCode)} />
          {currentCode !== '' && (
            <Button
              label={t('quote.removeCode')}
              variant="text"
              size="small"
              onPress={() => applyCode('')}
            />
          )}
        </>
      }
    >
      <TextField
        label={t('fields.discountCode')}
        value={typedCode}
        onChangeText={setTypedCode}
        onSubmitEditing={() => applyCode(typedCode)}
        autoFocus
        {...discountInputProps}
      />
    </Dialog>
  );
}
