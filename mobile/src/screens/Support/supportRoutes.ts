import { i18n } from '@/i18n';

import { driversPage } from './Admin/adminRoutes';
import { BoardScreen } from './Board/BoardScreen';
import { PaymentsScreen } from './Payments/PaymentsScreen';
import type { ConsolePage } from './shell/consolePage';

export const supportPages: ConsolePage[] = [
  {
    name: 'Board',
    path: 'support/orders/:orderId?',
    icon: 'view-list-outline',
    getLabel: () => i18n.t('support:navigation.orders'),
    component: BoardScreen,
  },
  driversPage,
  {
    name: 'Payments',
    path: 'support/payments',
    icon: 'credit-card-outline',
    getLabel: () => i18n.t('support:navigation.payments'),
    component: PaymentsScreen,
  },
];
