import { getErrorCode, getErrorMessage } from '@/api/errors';
import {
  getProfileQueryKey,
  listFleetDriversQueryKey,
  listStaffQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { i18n } from '@/i18n';

import { refreshQueries } from '../queries';

export type StaffKind = 'driver' | 'operator';

/** Includes the profile, because an administrator can edit their own account. */
export function refreshStaffQueries(): Promise<void> {
  return refreshQueries(listStaffQueryKey(), listFleetDriversQueryKey(), getProfileQueryKey());
}

export function getStaffErrorMessage(error: unknown): string {
  return getErrorCode(error) === 'driver_has_active_order'
    ? i18n.t('admin:staff.activeOrderRefusal')
    : getErrorMessage(error);
}
