import type { DriverOrder } from '@/api/generated';

export interface Contact {
  role: 'customer' | 'meetContact' | 'recipient' | 'support';
  name: string;
  phone: string;
}

/** Returns the order's contacts, starting with the one that the driver meets at this step. */
export function listContacts({ contacts, state }: DriverOrder): Contact[] {
  if (!contacts) return [];
  const candidates = [
    { role: 'customer', name: contacts.customerFirstName, phone: contacts.customerPhone },
    { role: 'meetContact', name: contacts.meetContactName, phone: contacts.meetContactPhone },
    { role: 'recipient', name: contacts.recipientName, phone: contacts.recipientPhone },
  ].filter((contact): contact is Contact => Boolean(contact.name && contact.phone));
  return state === 'in_progress' ? candidates.reverse() : candidates;
}
