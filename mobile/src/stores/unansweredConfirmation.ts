import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSessionEnd } from './session';

/** A `POST /orders` without a response, and the fields that identify the order it may have created. */
export interface UnansweredConfirmation {
  quoteId: string;
  /** Server times of the first and the latest attempt, in epoch milliseconds. */
  firstSentAt: number;
  lastSentAt: number;
  scheduledAt: string | null;
  totalCents: number;
}

interface UnansweredConfirmationState {
  confirmation: UnansweredConfirmation | null;
}

// Persisted, because the app can be closed while the request is in flight.
export const useUnansweredConfirmationStore = create<UnansweredConfirmationState>()(
  persist((): UnansweredConfirmationState => ({ confirmation: null }), {
    name: 'cabriole.unansweredConfirmation',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setUnansweredConfirmation(confirmation: UnansweredConfirmation | null): void {
  useUnansweredConfirmationStore.setState({ confirmation });
}

onSessionEnd((reason) => {
  if (reason !== 'expired') setUnansweredConfirmation(null);
});
