import type { OrderType } from '@/api/generated';

/** Tells whether an order of `type` is completed with a hand-over code. */
export function hasHandover(type: OrderType): boolean {
  return type === 'child' || type === 'delivery';
}
