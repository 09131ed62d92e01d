import { useState } from 'react';

import { getErrorCode } from '@/api/errors';
import type { SupportOrder } from '@/api/generated';
import { getSupportOrderQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { showToast } from '@/components/Toast';

import { refreshOrder } from '../../liveQueries';

function getCachedOrder(order: SupportOrder): SupportOrder {
  const queryKey = getSupportOrderQueryKey({ path: { order_id: order.id } });
  return queryClient.getQueryData<SupportOrder>(queryKey) ?? order;
}

/**
 * Holds the order that a form is based on. Its version is the one sent to the server, and it
 * advances to `currentOrder` only through `acceptCurrentOrder`, on the operator's own press.
 */
export function useBaseOrder(currentOrder: SupportOrder, onSaved: () => void) {
  // When one dialog's save opens the next, the cache is a render ahead of `currentOrder`.
  const [baseOrder, setBaseOrder] = useState(() => getCachedOrder(currentOrder));
  const [isSaving, setIsSaving] = useState(false);

  async function saveChange(sendRequest: () => Promise<unknown>, successMessage: string) {
    setIsSaving(true);
    try {
      await sendRequest().finally(() => refreshOrder(baseOrder.id));
    } catch (error) {
      setIsSaving(false);
      // With the current order fetched, `ConflictNotice` reports a conflict in full.
      const isReported =
        getErrorCode(error) === 'version_conflict' &&
        getCachedOrder(baseOrder).version > baseOrder.version;
      if (isReported) return;
      throw error;
    }
    showToast(successMessage);
    onSaved();
  }

  return {
    baseOrder,
    currentOrder,
    // The operator's own change also increments the version.
    hasConflict: !isSaving && currentOrder.version > baseOrder.version,
    acceptCurrentOrder: () => setBaseOrder(currentOrder),
    saveChange,
  };
}

export type BaseOrderState = ReturnType<typeof useBaseOrder>;
