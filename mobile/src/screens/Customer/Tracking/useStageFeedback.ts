import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import type { OrderStage } from '@/components/order/orderStage';
import { triggerHaptic } from '@/utils/haptics';

const stageHaptics: Partial<Record<OrderStage, 'success' | 'warning'>> = {
  arrived: 'success',
  completed: 'success',
  cardUpdate: 'warning',
  cancelled: 'warning',
  no_driver: 'warning',
};

/** Signals each change of `stage` to a customer who is not looking at the screen. */
export function useStageFeedback(stage: OrderStage, title: string): void {
  const isFocused = useIsFocused();
  const previousStage = useRef(stage);
  useEffect(() => {
    const hasChanged = previousStage.current !== stage;
    previousStage.current = stage;
    if (!hasChanged || !isFocused) return;
    triggerHaptic(stageHaptics[stage] ?? 'selection');
    // Elsewhere the heading is a live region, which iOS does not implement.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [stage, title, isFocused]);
}
