import type { ConsolePage } from './shell/consolePage';

export const supportPages: ConsolePage[] = [
  { name: 'Board', path: 'support/orders/:orderId?', icon: 'view-list-outline', getLabel: () => 'Orders', component: () => null },
];
