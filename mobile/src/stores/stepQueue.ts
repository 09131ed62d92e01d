import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { StateChange } from '@/api/generated';

import { onSessionEnd } from './session';

export interface QueuedStep {
  driverId: string;
  orderId: string;
  change: StateChange;
}

interface StepQueueState {
  /** The steps that the server has not acknowledged, oldest first. */
  steps: QueuedStep[];
  /** The last attempt to send the first step failed, and will be repeated. */
  isDelayed: boolean;
}

export const useStepQueueStore = create<StepQueueState>()(
  persist((): StepQueueState => ({ steps: [], isDelayed: false }), {
    name: 'cabriole.stepQueue',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ steps }) => ({ steps }),
  }),
);

// After a 401 the same driver signs in again, and their steps are still to be sent.
onSessionEnd((reason) => {
  if (reason !== 'expired') useStepQueueStore.setState({ steps: [], isDelayed: false });
});
