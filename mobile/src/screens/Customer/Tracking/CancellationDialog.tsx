import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CustomerOrder } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useConfig } from '@/hooks/useConfig';
import { spacing } from '@/theme';
import { formatCents } from '@/utils/money';
import { formatPhone } from '@/utils/phone';

import { useSupportCall } from './useSupportCall';

function FeeNotice({ feeCents }: { feeCents: number | null }) {
  const { t } = useTranslation('tracking');
  if (feeCents === null) return <Notice message={t('cancellation.unavailable')} />;
  if (feeCents === 0) {
    return <Notice tone="accent" icon="check-circle-outline" message={t('cancellation.free')} />;
  }
  return (
    <Notice tone="warning" message={t('cancellation.fee', { amount: formatCents(feeCents) })} />
  );
}

interface CancellationDialogProps {
  order: CustomerOrder;
  onClose: () => void;
}

export function CancellationDialog({ order, onClose }: CancellationDialogProps) {
  const { t } = useTranslation(['tracking', 'common']);
  const supportCall = useSupportCall();
  const supportPhone = useConfig()?.supportPhone;
  return (
    <Dialog
      isVisible
      title={t('actions.cancelOrChange')}
      onClose={onClose}
      footer={<Button icon="phone" label={t('common:actions.callSupport')} {...supportCall} />}
    >
      <Text color="textSecondary">
        {t('cancellation.message')}
        {supportPhone ? (
          <Text weight="semibold" selectable>{`\n${formatPhone(supportPhone)}`}</Text>
        ) : null}
      </Text>
      <Card accessible style={styles.reference}>
        <Text variant="label" color="textSecondary">
          {t('cancellation.reference')}
        </Text>
        <Text variant="display" selectable>
          {order.orderReference}
        </Text>
      </Card>
      <FeeNotice feeCents={order.cancellationFeeCents} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ reference: { alignItems: 'center', gap: spacing.xs } });
