import { create } from 'zustand';

import type { OrderType, ParcelSize, QuoteRequest } from '@/api/generated';
import { isParcelType } from '@/components/order/tripSchema';
import { type Address, isSamePosition, toAddress } from '@/location/coordinates';
import { formatPhone } from '@/utils/phone';

import { onSessionEnd } from './session';

export type AddressField = 'pickup' | 'dropoff';
type TourMinutes = NonNullable<QuoteRequest['tourMinutes']>;

/** Keeps the fields of every order type, so that changing the type loses nothing. */
export interface OrderDraft {
  type: OrderType;
  pickup: Address | null;
  dropoff: Address | null;
  /** ISO 8601 instant, or null for an immediate order. */
  scheduledAt: string | null;
  tourMinutes: TourMinutes;
  passengers: number;
  childName: string;
  meetContactName: string;
  meetContactPhone: string;
  parcelSize: ParcelSize;
  recipientName: string;
  recipientPhone: string;
  note: string;
  discountCode: string;
}

interface CustomerContact {
  firstName: string;
  lastName: string;
  phone: string | null;
}

type PastOrder = Pick<OrderDraft, 'type'> & {
  [Field in Exclude<keyof OrderDraft, 'tourMinutes'>]?: OrderDraft[Field] | null;
} & { tourMinutes?: number | null };

interface OrderDraftState {
  draft: OrderDraft;
  /** The device's position, reverse-geocoded. */
  deviceAddress: Address | null;
  /** The city chosen in the picker, which takes precedence over the device's position. */
  selectedCityId: string | null;
  /** Also clears the addresses, which belong to the previous city. */
  selectCity: (cityId: string) => void;
  updateDraft: (changes: Partial<OrderDraft>) => void;
  setAddress: (field: AddressField, address: Address) => void;
  /** Also prefills the customer's own address, unless the customer has chosen another one. */
  setDeviceAddress: (address: Address) => void;
  /** Also empties the customer's own address if it was prefilled: they may have moved since. */
  clearDeviceAddress: () => void;
  setOrderType: (type: OrderType, customer?: CustomerContact) => void;
  /** Replaces the draft with an immediate ride from the customer's own address to `dropoff`. */
  startRide: (dropoff: Address) => void;
  /** Copies `order` without its time and its discount code. */
  loadOrder: (order: PastOrder) => void;
  /** Without a device position, keeps the own address of a parcel order: its customer stays there. */
  resetDraft: () => void;
}

const EMPTY_DRAFT: OrderDraft = {
  type: 'ride',
  pickup: null,
  dropoff: null,
  scheduledAt: null,
  tourMinutes: 60,
  passengers: 1,
  childName: '',
  meetContactName: '',
  meetContactPhone: '',
  parcelSize: 'S',
  recipientName: '',
  recipientPhone: '',
  note: '',
  discountCode: '',
};

/** Returns the field that holds the customer's own address: a Pickup order ends there. */
export function getOwnAddressField(type: OrderType): AddressField {
  return type === 'pickup' ? 'dropoff' : 'pickup';
}

function isOwnAddress(draft: OrderDraft, address: Address | null): boolean {
  const ownAddress = draft[getOwnAddressField(draft.type)];
  return ownAddress !== null && address !== null && isSamePosition(ownAddress, address);
}

function changeOrderType(draft: OrderDraft, type: OrderType, customer?: CustomerContact) {
  if (getOwnAddressField(type) === getOwnAddressField(draft.type)) return { ...draft, type };
  const recipient = type === 'pickup' ? customer : undefined;
  return {
    ...draft,
    type,
    pickup: draft.dropoff,
    dropoff: draft.pickup,
    recipientName: recipient ? `${recipient.firstName} ${recipient.lastName}` : '',
    recipientPhone: recipient?.phone ? formatPhone(recipient.phone) : '',
  };
}

export function copyOrder(order: PastOrder): OrderDraft {
  return {
    ...EMPTY_DRAFT,
    type: order.type,
    pickup: order.pickup ? toAddress(order.pickup) : null,
    dropoff: order.dropoff && order.type !== 'tour' ? toAddress(order.dropoff) : null,
    tourMinutes: (order.tourMinutes ?? EMPTY_DRAFT.tourMinutes) as TourMinutes,
    passengers: order.passengers ?? EMPTY_DRAFT.passengers,
    childName: order.childName ?? '',
    meetContactName: order.meetContactName ?? '',
    meetContactPhone: order.meetContactPhone ? formatPhone(order.meetContactPhone) : '',
    parcelSize: order.parcelSize ?? EMPTY_DRAFT.parcelSize,
    recipientName: order.recipientName ?? '',
    recipientPhone: order.recipientPhone ? formatPhone(order.recipientPhone) : '',
    note: order.note ?? '',
  };
}

export const useOrderDraftStore = create<OrderDraftState>()((set, get) => ({
  draft: EMPTY_DRAFT,
  deviceAddress: null,
  selectedCityId: null,
  selectCity: (selectedCityId) =>
    set(({ draft }) => ({ selectedCityId, draft: { ...draft, pickup: null, dropoff: null } })),
  updateDraft: (changes) => set(({ draft }) => ({ draft: { ...draft, ...changes } })),
  setAddress: (field, address) => get().updateDraft({ [field]: toAddress(address) }),
  setDeviceAddress(address) {
    const { draft, deviceAddress, selectedCityId, setAddress } = get();
    const field = getOwnAddressField(draft.type);
    const isEmpty = draft[field] === null && selectedCityId === null;
    if (isEmpty || isOwnAddress(draft, deviceAddress)) setAddress(field, address);
    set({ deviceAddress: toAddress(address) });
  },
  clearDeviceAddress() {
    const { draft, deviceAddress, updateDraft } = get();
    if (isOwnAddress(draft, deviceAddress)) updateDraft({ [getOwnAddressField(draft.type)]: null });
    set({ deviceAddress: null });
  },
  setOrderType: (type, customer) =>
    set(({ draft }) => ({ draft: changeOrderType(draft, type, customer) })),
  startRide: (dropoff) =>
    set(({ draft }) => ({
      draft: {
        ...EMPTY_DRAFT,
        pickup: draft[getOwnAddressField(draft.type)],
        dropoff: toAddress(dropoff),
      },
    })),
  loadOrder: (order) => set({ draft: copyOrder(order) }),
  resetDraft: () =>
    set(({ draft, deviceAddress }) => {
      const ownAddress = isParcelType(draft.type) ? draft[getOwnAddressField(draft.type)] : null;
      return { draft: { ...EMPTY_DRAFT, pickup: deviceAddress ?? ownAddress } };
    }),
}));

// An expired session keeps the draft; a sign-in by another user then ends with `userChanged`.
onSessionEnd((reason) => {
  if (reason !== 'expired') useOrderDraftStore.setState(useOrderDraftStore.getInitialState());
});

function omitIfBlank(text: string): string | undefined {
  return text.trim() || undefined;
}

function getTypeFields(draft: OrderDraft): Partial<QuoteRequest> {
  const { passengers, tourMinutes, parcelSize } = draft;
  switch (draft.type) {
    case 'ride':
      return { passengers };
    case 'tour':
      return { passengers, tourMinutes };
    case 'child':
      return {
        passengers,
        childName: omitIfBlank(draft.childName),
        meetContactName: omitIfBlank(draft.meetContactName),
        meetContactPhone: omitIfBlank(draft.meetContactPhone),
      };
    case 'delivery':
    case 'pickup':
      return {
        parcelSize,
        recipientName: omitIfBlank(draft.recipientName),
        recipientPhone: omitIfBlank(draft.recipientPhone),
      };
  }
}

export function findMissingAddressField(draft: OrderDraft): AddressField | null {
  if (!draft.pickup) return 'pickup';
  return draft.dropoff || draft.type === 'tour' ? null : 'dropoff';
}

/** Returns the body of `POST /quotes` for `draft.type`, or null while an address is missing. */
export function buildQuoteRequest(draft: OrderDraft): QuoteRequest | null {
  const dropoff = draft.type === 'tour' ? undefined : draft.dropoff;
  if (draft.pickup === null || dropoff === null) return null;
  return {
    ...getTypeFields(draft),
    type: draft.type,
    pickup: draft.pickup,
    dropoff,
    scheduledAt: draft.scheduledAt ?? undefined,
    note: omitIfBlank(draft.note),
    discountCode: omitIfBlank(draft.discountCode),
  };
}
