import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverOrder, RequiredCode } from '@/api/generated';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';

import { CodeForm } from './CodeForm';
import { ContactList } from './ContactList';
import { listContacts } from './contacts';
import type { NextState } from './NextStepButton';
import { ReceiverForm, useReceiverForm } from './ReceiverForm';
import { useSupportContacts } from './useSupportContacts';

interface CodeDialogProps {
  order: DriverOrder;
  requiredCode: RequiredCode;
  nextState: NextState;
  isVisible: boolean;
  onClose: () => void;
  onChildCodeMissing: () => void;
}

/** Asks for the code of the next step, or offers the alternative that the order's type allows. */
export function CodeDialog({ isVisible, onClose, onChildCodeMissing, ...step }: CodeDialogProps) {
  const { t } = useTranslation('driver');
  const { order, requiredCode } = step;
  const supportContacts = useSupportContacts();
  // Declared here so that a typed name outlives the dialog's content.
  const receiverForm = useReceiverForm();
  const [isCodeMissing, setIsCodeMissing] = useState(false);
  const isLocked = requiredCode.remainingAttempts === 0;
  const isHandover = requiredCode.kind === 'handover';
  const codeName = t(`code.title.${order.type === 'pickup' ? 'parcel' : requiredCode.kind}`);

  function handleCodeMissing() {
    if (isHandover && order.type === 'child') onChildCodeMissing();
    else setIsCodeMissing(true);
  }

  function getView() {
    if (!isCodeMissing && !isLocked) {
      return {
        title: codeName,
        content: <CodeForm {...step} label={codeName} onCodeMissing={handleCodeMissing} />,
      };
    }
    if (isHandover && order.type === 'delivery') {
      return {
        title: t('receiver.title'),
        content: <ReceiverForm order={order} form={receiverForm} isCodeLocked={isLocked} />,
      };
    }
    const customers = listContacts(order).filter(({ role }) => role === 'customer');
    return {
      title: t(isLocked ? 'code.lockedTitle' : 'code.missing'),
      content: (
        <>
          <Text color="textSecondary">{t(isLocked ? 'code.lockedHelp' : 'code.missingHelp')}</Text>
          <ContactList contacts={isLocked ? supportContacts : [...customers, ...supportContacts]} />
        </>
      ),
    };
  }

  const { title, content } = getView();
  return (
    <Dialog isVisible={isVisible} title={title} onClose={onClose}>
      {content}
      {isCodeMissing && !isLocked && (
        <Button
          variant="secondary"
          label={t('code.enter')}
          onPress={() => setIsCodeMissing(false)}
        />
      )}
    </Dialog>
  );
}
