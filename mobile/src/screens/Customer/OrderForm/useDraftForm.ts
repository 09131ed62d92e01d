import { useEffect } from 'react';

import { useTripForm } from '@/components/order/tripSchema';
import { useOrderDraftStore } from '@/stores/orderDraft';

/**
 * Returns a form on the order draft. Each keystroke is written to the store, so that leaving the
 * screen loses nothing; the fields that other screens edit are read back from it.
 */
export function useDraftForm() {
  const form = useTripForm(useOrderDraftStore.getState().draft);

  useEffect(() => {
    // Writing the form back during a store update would restore the fields that the update reset.
    let isReadingStore = false;
    const unsubscribeFromForm = form.subscribe({
      formState: { values: true },
      callback: ({ values: { pickup, dropoff, ...typedValues } }) => {
        if (!isReadingStore) useOrderDraftStore.getState().updateDraft(typedValues);
      },
    });
    const unsubscribeFromStore = useOrderDraftStore.subscribe(({ draft }, previous) => {
      isReadingStore = true;
      if (draft.discountCode !== form.getValues('discountCode')) {
        form.setValue('discountCode', draft.discountCode);
      }
      if (draft.pickup !== previous.draft.pickup || draft.dropoff !== previous.draft.dropoff) {
        form.setValue('pickup', draft.pickup);
        form.setValue('dropoff', draft.dropoff);
        if (form.formState.isSubmitted) void form.trigger(['pickup', 'dropoff']);
      }
      isReadingStore = false;
    });
    return () => {
      unsubscribeFromForm();
      unsubscribeFromStore();
    };
  }, [form]);

  return form;
}
