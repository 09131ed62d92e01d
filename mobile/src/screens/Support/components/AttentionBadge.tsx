import { useTranslation } from 'react-i18next';

import type { BoardOrder } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { OrderStateBadge } from '@/components/OrderStateBadge';
import { useCountdown } from '@/hooks/useCountdown';
import { formatCountdown } from '@/utils/format';

const URGENT_THRESHOLD_S = 120;

function ExpiryBadge({ noDriverAt }: { noDriverAt: string }) {
  const { t } = useTranslation('support');
  const remainingS = useCountdown(noDriverAt);
  return (
    <Badge
      label={t('attention.expiresIn', { countdown: formatCountdown(remainingS) })}
      tone={remainingS < URGENT_THRESHOLD_S ? 'danger' : 'warning'}
    />
  );
}

interface AttentionBadgeProps {
  order: Pick<BoardOrder, 'state' | 'attentionReason' | 'noDriverAt'>;
}

/** Shows why the order needs an operator, or else its state. */
export function AttentionBadge({ order }: AttentionBadgeProps) {
  const { t } = useTranslation('support');
  const { state, attentionReason, noDriverAt } = order;
  if (attentionReason === 'unassigned' && noDriverAt)
    return <ExpiryBadge noDriverAt={noDriverAt} />;
  if (attentionReason === null || attentionReason === 'unassigned') {
    return <OrderStateBadge state={state} />;
  }
  return <Badge label={t(`attention.${attentionReason}`)} tone="danger" />;
}
