import { create } from 'zustand';

import { calculateDistanceM } from '@/location/coordinates';
import { type DevicePosition, requestDevicePosition } from '@/location/devicePosition';

import { onSessionEnd } from './session';

/** A smaller movement is GPS noise, and would only request the same address again. */
const MIN_MOVEMENT_M = 25;

interface DevicePositionState {
  /** Null until the first request ends. */
  result: DevicePosition | null;
  isLocating: boolean;
}

export const useDevicePositionStore = create<DevicePositionState>(() => ({
  result: null,
  isLocating: false,
}));

function hasChanged(previous: DevicePosition | null, next: DevicePosition): boolean {
  if (previous?.status !== next.status || !previous.position || !next.position) return true;
  return calculateDistanceM(previous.position, next.position) >= MIN_MOVEMENT_M;
}

export async function refreshDevicePosition(
  options?: Parameters<typeof requestDevicePosition>[0],
): Promise<void> {
  if (useDevicePositionStore.getState().isLocating) return;
  useDevicePositionStore.setState({ isLocating: true });
  const next = await requestDevicePosition(options);
  useDevicePositionStore.setState(({ result }) => ({
    result: hasChanged(result, next) ? next : result,
    isLocating: false,
  }));
}

onSessionEnd(() => useDevicePositionStore.setState({ result: null }));
