import type { orders as french } from '../fr/orders';

export const orders: typeof french = {
  list: {
    title: 'Orders',
    upcoming: 'Current and upcoming',
    scheduled: 'Scheduled',
    from: 'From {{address}}',
    emptyTitle: 'No orders yet',
    emptyMessage: 'Your rides, parcels and receipts will appear here.',
    emptyAction: 'Order a pedicab',
    outdated: 'This list could not be refreshed.',
    incomplete: 'The rest of the list could not be loaded.',
  },
  notFound: {
    title: 'Order not found',
    message: 'This link matches no order in your account.',
    action: 'See my orders',
  },
  detail: {
    title: 'Order',
    track: 'Track the order',
    payment: 'Payment',
    charged: 'Amount charged',
    refunded: 'Refunded',
    pending: 'The payment is being processed. Your receipt will be here shortly.',
    onCompletion: 'Your card will be charged at the end of the trip.',
  },
  facts: {
    reference: 'Reference',
    trip: 'Trip',
    child: 'Child',
    meetContact: 'Met by',
    recipient: 'Recipient',
    note: 'Note',
  },
  receipts: {
    title: 'Documents',
    receipt: 'Receipt {{number}}',
    credit_note: 'Credit note {{number}}',
    failed: 'The receipts could not be loaded.',
  },
};
