import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Incident } from '@/api/generated';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { createStyles, radius, sizes, spacing } from '@/theme';
import { formatTime } from '@/utils/dates';

import type { OrderSectionProps } from './orderAction';

const WARNINGS = [
  { reason: 'code_locked', icon: 'lock-outline', key: 'codeLocked' },
  { reason: 'position_lost', icon: 'signal-off', key: 'positionLost' },
  { reason: 'payment_declined', icon: 'credit-card-off-outline', key: 'paymentDeclined' },
] as const;

function IncidentAlert({ order, incident, onAction }: OrderSectionProps & { incident: Incident }) {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const isChildWaiting = order.attentionReason === 'handover_failed' && !order.endedAt;
  const color = isChildWaiting ? 'onDanger' : 'danger';
  const title = isChildWaiting ? t('board.childWaiting') : t(`incident.kinds.${incident.kind}`);
  return (
    <View style={[styles.incident, isChildWaiting && styles.critical]}>
      <View role="alert" style={styles.heading}>
        <Icon name="alert-octagon" size={sizes.smallIcon} color={color} />
        <Text variant="label" weight="semibold" color={color} style={styles.title}>
          {title}
        </Text>
        <Text variant="label" color={color} isTabular>
          {formatTime(incident.at)}
        </Text>
      </View>
      {isChildWaiting && (
        <Text variant="label" color={color}>
          {t('incident.childInstructions')}
        </Text>
      )}
      {incident.note !== null && (
        <Text variant="label" color={color}>
          {t('quotation', { text: incident.note })}
        </Text>
      )}
      {isChildWaiting && (
        <Button
          label={t('step.handover.action')}
          variant="surface"
          size="small"
          onPress={() => onAction('makeStep')}
        />
      )}
      <Button
        label={t('incident.resolve.action')}
        variant="surface"
        size="small"
        onPress={() => onAction('resolveIncident')}
      />
    </View>
  );
}

/** What needs the operator's action, and how an ended order ended. */
export function OrderAlerts({ order, onAction }: OrderSectionProps) {
  const { t } = useTranslation('support');
  const { incident, attentionReason, cancelReason, handover } = order;
  const warning = WARNINGS.find(({ reason }) => reason === attentionReason);
  return (
    <>
      {incident && <IncidentAlert order={order} incident={incident} onAction={onAction} />}
      {warning && (
        <Notice
          tone="warning"
          icon={warning.icon}
          title={t(`attention.${warning.reason}`)}
          message={t(`order.${warning.key}`)}
        />
      )}
      {Boolean(cancelReason) && (
        <Notice title={t('order.cancelReason')} message={cancelReason ?? ''} />
      )}
      {handover && (
        <Notice
          tone="accent"
          icon="check-decagram-outline"
          message={t(`order.handover.${handover.method}`, {
            time: formatTime(handover.at),
            name: handover.receiverName ?? '',
          })}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  incident: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.dangerSurface,
  },
  critical: { backgroundColor: colors.danger },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
