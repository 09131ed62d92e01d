import type { PathConfigMap } from '@react-navigation/native';

import { OrderFormScreen } from '@/screens/Customer/OrderForm/OrderFormScreen';
import { OrderDetailScreen } from '@/screens/Customer/Orders/OrderDetailScreen';
import { OrdersScreen } from '@/screens/Customer/Orders/OrdersScreen';
import { QuoteScreen } from '@/screens/Customer/Quote/QuoteScreen';
import { TrackingScreen } from '@/screens/Customer/Tracking/TrackingScreen';
import { TrackingLinkScreen } from '@/screens/TrackingLink/TrackingLinkScreen';

import type { ScreenMap } from '../screenMap';

export type OrderingParamList = {
  OrderForm: undefined;
  Quote: undefined;
  Tracking: { orderId: string };
  Orders: undefined;
  OrderDetail: { orderId: string };
};

export const orderingScreens: ScreenMap<OrderingParamList> = {
  OrderForm: OrderFormScreen,
  Quote: QuoteScreen,
  Tracking: TrackingScreen,
  Orders: OrdersScreen,
  OrderDetail: OrderDetailScreen,
};

export const orderingLinks: PathConfigMap<OrderingParamList> = {
  OrderForm: 'order',
  Quote: 'quote',
  Tracking: 'orders/:orderId/tracking',
  Orders: 'orders',
  OrderDetail: 'orders/:orderId',
};

export const publicScreens = { TrackingLink: TrackingLinkScreen };
