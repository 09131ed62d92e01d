import type { orders as french } from '../fr/orders';

export const orders: typeof french = {};
