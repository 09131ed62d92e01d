import type { OrderType } from '@/api/generated';
import type { AddressField } from '@/stores/orderDraft';

/** Returns the key, in the `home` namespace, of the text of an empty address field. */
export function getPlaceholderKey(type: OrderType, field: AddressField) {
  const isParcel = type === 'delivery' || type === 'pickup';
  return `address.${isParcel ? 'parcel' : 'passenger'}.${field}` as const;
}
