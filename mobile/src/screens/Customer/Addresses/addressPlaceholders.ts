import type { OrderType } from '@/api/generated';
import { isParcelType } from '@/components/order/tripSchema';
import type { AddressField } from '@/stores/orderDraft';

/** Returns the key, in the `home` namespace, of the text of an empty address field. */
export function getPlaceholderKey(type: OrderType, field: AddressField) {
  return `address.${isParcelType(type) ? 'parcel' : 'passenger'}.${field}` as const;
}
