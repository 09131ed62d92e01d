import { useTranslation } from 'react-i18next';

import type { StaffStatus } from '@/api/generated';
import { Badge } from '@/components/Badge';
import type { Tone } from '@/components/tones';

const statusTones: Record<StaffStatus, Tone> = {
  invited: 'warning',
  active: 'accent',
  suspended: 'danger',
};

export function StaffStatusBadge({ status }: { status: StaffStatus }) {
  const { t } = useTranslation('admin');
  return <Badge label={t(`staff.statuses.${status}`)} tone={statusTones[status]} />;
}
