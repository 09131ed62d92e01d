import type { SupportOrder } from '@/api/generated';
import { hasHandover } from '@/components/order/handover';

interface SupportStep {
  name: 'start' | 'complete' | 'handover';
  state: 'in_progress' | 'completed';
}

/** Returns the next step if support may make it in the driver's place. */
export function getSupportStep({ state, type }: SupportOrder): SupportStep | null {
  if (state === 'arrived') return { name: 'start', state: 'in_progress' };
  if (state !== 'in_progress') return null;
  return { name: hasHandover(type) ? 'handover' : 'complete', state: 'completed' };
}
