import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DriverOrder } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { describeTrip } from '@/components/order/describeTrip';
import { RouteCard } from '@/components/RouteCard';
import { Sheet } from '@/components/sheet';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { isAwaitingSupport } from '@/shift/steps';
import { enqueueStep } from '@/shift/stepSender';
import { useCurrentUser } from '@/stores/session';
import { createStyles, radius, sizes, spacing } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';
import { formatCents } from '@/utils/money';

import { DetailLine } from '../DetailLine';
import { ShiftWarnings } from '../Home/ShiftWarnings';
import { ChildWaitSheet } from './ChildWaitSheet';
import { CodeDialog } from './CodeDialog';
import { confirmCompletion } from './confirmCompletion';
import { ContactList } from './ContactList';
import { listContacts } from './contacts';
import { IncidentDialog } from './IncidentDialog';
import { type NextState, NextStepButton } from './NextStepButton';
import { OrderInstructions, OrderLoad, PickupTime } from './OrderFacts';
import { OrderHeading } from './OrderHeading';
import { TourTimer } from './TourTimer';
import { useSupportContacts } from './useSupportContacts';

type Panel = 'code' | 'incident' | 'childWait';

function getNextState({ state }: DriverOrder): NextState {
  if (state === 'in_progress') return 'completed';
  return state === 'arrived' ? 'in_progress' : 'arrived';
}

function OrderDetails({ order }: { order: DriverOrder }) {
  const { t } = useTranslation('driver');
  const { distanceM, durationS, tourMinutes, orderReference, totalCents } = order;
  const summary = [
    t('order.reference', { reference: orderReference }),
    describeTrip({ distanceM, durationS, tourMinutes }),
    formatCents(totalCents),
  ].join(' · ');
  return (
    <>
      <RouteCard pickup={order.pickup.address} dropoff={order.dropoff?.address} />
      <ContactList contacts={[...listContacts(order).slice(1), ...useSupportContacts()]} />
      <DetailLine icon="receipt-text-outline" text={summary} />
    </>
  );
}

function StepSheet({ order, footer }: { order: DriverOrder; footer: ReactNode }) {
  const { t } = useTranslation('driver');
  const { incident, startedAt, tourMinutes } = order;
  const contactList = <ContactList contacts={listContacts(order).slice(0, 1)} />;
  // On a small screen, instructions and the contact together would leave no room for the map.
  const hasInstructions = Boolean(order.contacts?.childName || order.contacts?.note);
  const isCondensed = useIsSmallScreen() && hasInstructions;
  const details = (
    <>
      {isCondensed && (
        <>
          {contactList}
          <OrderLoad order={order} />
        </>
      )}
      <OrderDetails order={order} />
    </>
  );
  return (
    <Sheet testID="order-sheet" footer={footer} details={details}>
      <OrderHeading order={order} />
      <ShiftWarnings />
      {incident && (
        <Notice
          tone="warning"
          icon="headset"
          message={t('incident.open', { kind: t(`incident.kinds.${incident.kind}`) })}
        />
      )}
      {startedAt && tourMinutes ? (
        <TourTimer startedAt={startedAt} tourMinutes={tourMinutes} />
      ) : null}
      {!isCondensed && contactList}
      <OrderInstructions order={order} />
      {!isCondensed && <OrderLoad order={order} />}
      {order.state !== 'in_progress' && <PickupTime scheduledAt={order.scheduledAt} />}
    </Sheet>
  );
}

/** An accepted order, from the approach to its completion. */
export function OrderSheet({ order }: { order: DriverOrder }) {
  const { t } = useTranslation('driver');
  const styles = useStyles();
  const driverId = useCurrentUser().id;
  const [openPanel, setOpenPanel] = useState<{ name: Panel; nextState: NextState } | null>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const nextState = getNextState(order);
  // A panel belongs to one step, and closes when anyone makes that step.
  const panel = openPanel?.nextState === nextState ? openPanel.name : null;
  const showPanel = (name: Panel) => setOpenPanel({ name, nextState });
  const closePanel = () => setOpenPanel(null);

  async function makeNextStep() {
    if (order.requiredCode) return showPanel('code');
    if (nextState === 'completed' && !(await confirmCompletion(order))) return;
    triggerHaptic('success');
    enqueueStep(driverId, order, { state: nextState });
  }

  if (isAwaitingSupport(order) || panel === 'childWait') {
    return <ChildWaitSheet order={order} onEnterCode={() => showPanel('code')} />;
  }

  const footer = (
    <View style={styles.footer}>
      <IconButton
        icon="flag-outline"
        variant="plain"
        label={t('incident.title')}
        onPress={() => showPanel('incident')}
        style={styles.incidentButton}
      />
      <NextStepButton state={nextState} onPress={makeNextStep} />
    </View>
  );
  return (
    <>
      <StepSheet order={order} footer={footer} />
      <IncidentDialog order={order} isVisible={panel === 'incident'} onClose={closePanel} />
      {order.requiredCode && (
        <CodeDialog
          key={nextState}
          order={order}
          requiredCode={order.requiredCode}
          nextState={nextState}
          isVisible={panel === 'code'}
          onClose={closePanel}
          onChildCodeMissing={() => showPanel('childWait')}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: { flexDirection: 'row', gap: spacing.sm },
  incidentButton: {
    width: sizes.driverButton,
    height: 'auto',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
