import { create } from 'zustand';

import type { Coordinates } from '@/location/coordinates';

import { onSessionEnd } from './session';

interface DriverPositionState {
  position: Coordinates | null;
  /** When `position` was received, in epoch milliseconds on the server's clock. */
  fixTime: number | null;
}

export const useDriverPositionStore = create<DriverPositionState>(() => ({
  position: null,
  fixTime: null,
}));

onSessionEnd(() => useDriverPositionStore.setState(useDriverPositionStore.getInitialState()));
