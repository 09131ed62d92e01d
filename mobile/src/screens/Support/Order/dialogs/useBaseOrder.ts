import { useState } from 'react';

import { getErrorCode } from '@/api/errors';
import type { SupportOrder } from '@/api/generated';
import { getSupportOrderQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { showToast } from '@/components/Toast';

import { refreshOrder } from '../../liveQueries';

function isNewerVersionCached({ id, version }: SupportOrder): boolean {
  const queryKey = getSupportOrderQueryKey({ path: { order_id: id } });
  return (queryClient.getQueryData<SupportOrder>(queryKey)?.version ?? version) > version;
}

/**
 * Holds the order that a form is based on. Its version is the one sent to the server, and it
 * advances to `currentOrder` only through `acceptCurrentOrder`, on the operator's own press.
 */
export function useBaseOrder(currentOrder: SupportOrder, onSaved: () => void) {
  const [baseOrder, setBaseOrder] = useState(currentOrder);
  const [isSaving, setIsSaving] = useState(false);

  async function saveChange(sendRequest: () => Promise<unknown>, successMessage: string) {
    setIsSaving(true);
    try {
      await sendRequest().finally(() => refreshOrder(baseOrder.id));
    } catch (error) {
      setIsSaving(false);
      // With the current order fetched, `ConflictNotice` reports a conflict in full.
      const isReported =
        getErrorCode(error) === 'version_conflict' && isNewerVersionCached(baseOrder);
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
