import { z } from 'zod';

import type { StaffMember } from '@/api/generated';
import { zLanguage } from '@/api/generated/zod.gen';
import { identitySchema } from '@/screens/Account/IdentityFields';
import { formatPhone } from '@/utils/phone';
import { emailSchema, requiredText } from '@/utils/validation';

import type { StaffKind } from './staffQueries';

const MAX_VEHICLE_LABEL_LENGTH = 40;

const personSchema = identitySchema.extend({ email: emailSchema, language: zLanguage });

export const staffSchema = z.discriminatedUnion('role', [
  personSchema.extend({
    role: z.literal('driver'),
    cityId: z.string().min(1, 'required'),
    vehicleLabel: requiredText(MAX_VEHICLE_LABEL_LENGTH),
  }),
  personSchema.extend({ role: z.enum(['support', 'admin']) }),
]);

export type StaffFormValues = z.input<typeof staffSchema>;

export function getStaffFormValues(
  kind: StaffKind,
  member?: StaffMember,
  cityId = '',
): StaffFormValues {
  return {
    role: member?.role ?? (kind === 'driver' ? 'driver' : 'support'),
    firstName: member?.firstName ?? '',
    lastName: member?.lastName ?? '',
    email: member?.email ?? '',
    phone: member ? formatPhone(member.phone) : '',
    language: member?.language ?? 'fr',
    cityId: member?.driver?.cityId ?? cityId,
    vehicleLabel: member?.driver?.vehicleLabel ?? '',
  };
}
