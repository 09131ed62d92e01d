import { i18n } from '@/i18n';

import type { ConsolePage } from '../shell/consolePage';
import { ActivityScreen } from './Activity/ActivityScreen';
import { CitiesScreen } from './Cities/CitiesScreen';
import { DiscountsScreen } from './Discounts/DiscountsScreen';
import { DriversScreen } from './Staff/DriversScreen';
import { OperatorsScreen } from './Staff/OperatorsScreen';

/** Open to every operator; it shows the accounts to administrators only. */
export const driversPage: ConsolePage = {
  name: 'Drivers',
  path: 'support/drivers',
  icon: 'bike',
  getLabel: () => i18n.t('admin:pages.drivers'),
  component: DriversScreen,
};

export const adminPages: ConsolePage[] = [
  {
    name: 'Cities',
    path: 'admin/cities/:cityId?',
    icon: 'map-outline',
    getLabel: () => i18n.t('admin:pages.cities'),
    component: CitiesScreen,
  },
  {
    name: 'Discounts',
    path: 'admin/discount-codes',
    icon: 'ticket-percent-outline',
    getLabel: () => i18n.t('admin:pages.discounts'),
    component: DiscountsScreen,
  },
  {
    name: 'Activity',
    path: 'admin/activity',
    icon: 'chart-bar',
    getLabel: () => i18n.t('admin:pages.activity'),
    component: ActivityScreen,
  },
  {
    name: 'Operators',
    path: 'admin/operators',
    icon: 'account-multiple-outline',
    getLabel: () => i18n.t('admin:pages.operators'),
    component: OperatorsScreen,
  },
];
