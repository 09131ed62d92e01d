import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { OrderStateBadge } from '@/components/OrderStateBadge';
import { Text } from '@/components/Text';
import { createStyles, spacing } from '@/theme';

import { AttentionBadge } from '../components/AttentionBadge';
import { PhoneLink } from '../components/PhoneLink';
import { getFullName } from '../fullName';
import { useShortcut } from '../useShortcut';
import { CodesSection } from './CodesSection';
import { ContactsSection } from './ContactsSection';
import { DriverSection } from './DriverSection';
import type { OrderSectionProps } from './orderAction';
import { OrderAlerts } from './OrderAlerts';
import { PaymentSection } from './PaymentSection';
import { Section } from './Section';
import { Timeline } from './Timeline';
import { TripSummary } from './TripSummary';

export function OrderDetail({ onClose, ...props }: OrderSectionProps & { onClose: () => void }) {
  const { t } = useTranslation(['support', 'common']);
  const styles = useStyles();
  const { order, onAction } = props;
  const { customer } = order;
  const isOpen = order.endedAt === null;
  useShortcut('e', () => onAction('edit'), isOpen);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.row}>
          <Text role="heading" variant="title" style={styles.flexible}>
            {order.orderReference}
          </Text>
          {order.attentionReason === 'unassigned' ? (
            <AttentionBadge order={order} />
          ) : (
            <OrderStateBadge state={order.state} />
          )}
          <IconButton
            icon="close"
            variant="plain"
            label={t('order.close')}
            onPress={onClose}
            style={styles.closeButton}
          />
        </View>
        <View style={styles.row}>
          <Text variant="label" color="textSecondary" style={styles.customerName}>
            {customer.isDeleted ? t('order.deletedCustomer') : getFullName(customer)}
          </Text>
          <PhoneLink phone={customer.phone} />
        </View>
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <OrderAlerts {...props} />
        <TripSummary order={order} />
        <ContactsSection order={order} />
        <DriverSection {...props} />
        <CodesSection {...props} />
        <PaymentSection order={order} />
        <Section title={t('timeline.title')}>
          <Timeline entries={order.timeline} />
        </Section>
      </ScrollView>
      {isOpen && (
        <View style={[styles.row, styles.footer]}>
          <Button
            label={t('common:actions.edit')}
            variant="secondary"
            size="small"
            onPress={() => onAction('edit')}
            style={styles.footerButton}
          />
          <Button
            label={t('cancel.action')}
            variant="danger"
            size="small"
            onPress={() =>
              onAction(order.cancellationFeeCents === null ? 'openIncidentToCancel' : 'cancel')
            }
            style={styles.footerButton}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { gap: spacing.xs, padding: spacing.xl, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  customerName: { flexShrink: 1 },
  closeButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  footerButton: { flexGrow: 1 },
  footer: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
