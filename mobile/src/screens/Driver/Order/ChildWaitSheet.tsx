import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { DriverOrder } from '@/api/generated';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SheetHeading } from '@/components/order/SheetHeading';
import { Sheet } from '@/components/sheet';
import { isAwaitingSupport } from '@/shift/steps';
import { sendIncident } from '@/shift/stepSender';

import { StatusIcon } from '../StatusIcon';
import { ContactList } from './ContactList';
import { listContacts } from './contacts';
import { useSupportContacts } from './useSupportContacts';

interface ChildWaitSheetProps {
  order: DriverOrder;
  onEnterCode: () => void;
}

/** Shown when the adult has no hand-over code. After the alert, the code is no longer accepted. */
export function ChildWaitSheet({ order, onEnterCode }: ChildWaitSheetProps) {
  const { t } = useTranslation('driver');
  const contacts = [...listContacts(order), ...useSupportContacts()];
  const alert = useMutation({ mutationFn: () => sendIncident(order, { kind: 'handover_failed' }) });
  const name = order.contacts?.childName;
  const isAlerted = isAwaitingSupport(order);

  const footer = isAlerted ? (
    <Notice
      tone="accent"
      icon="headset"
      title={t('order.reference', { reference: order.orderReference })}
      message={t('childWait.alerted')}
    />
  ) : (
    <>
      {alert.isError && <Notice tone="danger" message={t('childWait.alertFailed')} />}
      <Button
        size="large"
        label={t('childWait.alert')}
        isLoading={alert.isPending}
        onPress={() => alert.mutate()}
      />
      <Button variant="secondary" size="small" label={t('code.enter')} onPress={onEnterCode} />
    </>
  );

  return (
    <Sheet testID="child-wait-sheet" footer={footer}>
      <SheetHeading
        title={name ? t('childWait.title', { name }) : t('childWait.unnamedTitle')}
        subtitle={t(isAlerted ? 'childWait.waitInstruction' : 'childWait.instruction')}
        trailing={<StatusIcon name="human-male-child" tone="warning" />}
      />
      <ContactList contacts={contacts} />
    </Sheet>
  );
}
