import { useTranslation } from 'react-i18next';

import type { OrderState } from '@/api/generated';

import { Badge } from './Badge';
import type { Tone } from './tones';

const stateTones: Record<OrderState, Tone> = {
  quoted: 'neutral',
  requested: 'warning',
  assigned: 'accent',
  driver_en_route: 'accent',
  arrived: 'accent',
  in_progress: 'accent',
  completed: 'neutral',
  cancelled: 'danger',
  no_driver: 'danger',
};

export function OrderStateBadge({ state }: { state: OrderState }) {
  const { t } = useTranslation();
  return <Badge label={t(`orderState.${state}`)} tone={stateTones[state]} />;
}
