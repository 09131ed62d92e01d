import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { type DevicePosition, requestDevicePosition } from '@/location/devicePosition';
import { requestNotificationPermission } from '@/location/driver/notifications';
import { needsPermissionDialog } from '@/location/driver/trackingIssues';
import { changeDuty } from '@/shift/duty';
import { useDriverPositionStore } from '@/stores/driverPosition';
import { triggerHaptic } from '@/utils/haptics';
import { getServerTime } from '@/utils/serverClock';

export type PositionFailure = Exclude<DevicePosition['status'], 'allowed' | 'approximate'>;

/** Resolves to the reason why the driver stays off duty, or to null once on duty. */
async function startDuty(): Promise<PositionFailure | null> {
  const { status, position } = await requestDevicePosition();
  if (!position) return status;
  await requestNotificationPermission();
  useDriverPositionStore.setState({ position, fixTime: getServerTime() });
  await changeDuty({ onDuty: true, ...position });
  triggerHaptic('success');
  return null;
}

/** Goes on and off duty. The system's permission dialogs appear only after the explanation. */
export function useDutySwitch() {
  const [isExplaining, setIsExplaining] = useState(false);
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: async (action: 'start' | 'startAfterExplanation' | 'end') => {
      if (action === 'end') await changeDuty({ onDuty: false });
      else if (action === 'start' && (await needsPermissionDialog())) setIsExplaining(true);
      else return startDuty();
      return null;
    },
  });

  return {
    isPending,
    isExplaining,
    error,
    positionFailure: data ?? null,
    startDuty: () => mutate('start'),
    endDuty: () => mutate('end'),
    closeExplanation: () => setIsExplaining(false),
    acceptExplanation: () => {
      setIsExplaining(false);
      mutate('startAfterExplanation');
    },
  };
}
