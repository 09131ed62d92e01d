import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { Shift } from '@/api/generated';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SheetHeading } from '@/components/order/SheetHeading';
import { Sheet } from '@/components/sheet';
import { useCurrentUser } from '@/stores/session';
import { formatRelativeDateTime } from '@/utils/dates';

import { Figures } from '../Figures';
import { useDriverNavigation } from '../navigation';
import { StatusIcon } from '../StatusIcon';
import { OutsideZoneNotice } from './OutsideZoneNotice';
import { PermissionDialog } from './PermissionDialog';
import { ShiftWarnings } from './ShiftWarnings';
import { type PositionFailure, useDutySwitch } from './useDutySwitch';

function PositionFailureNotice({ failure }: { failure: PositionFailure }) {
  const { t } = useTranslation('driver');
  // A web page cannot open the browser's settings.
  const hasSettings = failure === 'denied' && Platform.OS !== 'web';
  const openSettings = {
    label: t('duty.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  return (
    <Notice
      tone="warning"
      icon="crosshairs-off"
      title={t('duty.stillOff')}
      message={t(`duty.failures.${failure}`)}
      action={hasSettings ? openSettings : undefined}
    />
  );
}

export function DutySheet({ shift }: { shift: Shift }) {
  const { t } = useTranslation('driver');
  const navigation = useDriverNavigation();
  const { firstName } = useCurrentUser();
  const duty = useDutySwitch();
  const [nextOrder] = shift.upcomingOrders;
  const startLabel = t(duty.isPending ? 'duty.starting' : 'duty.start');

  const dutyButton = (
    <Button
      size="large"
      icon="power"
      variant={shift.onDuty ? 'secondary' : 'primary'}
      label={shift.onDuty ? t('duty.end') : startLabel}
      isLoading={duty.isPending}
      onPress={shift.onDuty ? duty.endDuty : duty.startDuty}
    />
  );

  return (
    <>
      <Sheet testID="duty-sheet" footer={dutyButton}>
        {shift.onDuty ? (
          <>
            <SheetHeading
              title={t('duty.onTitle')}
              subtitle={t(Platform.OS === 'web' ? 'duty.onSubtitleWeb' : 'duty.onSubtitle')}
              trailing={<StatusIcon name="radar" tone="accent" />}
            />
            <ShiftWarnings />
            <OutsideZoneNotice />
          </>
        ) : (
          <>
            <SheetHeading
              title={t('duty.offTitle', { name: firstName })}
              subtitle={t('duty.offSubtitle', { vehicle: shift.vehicleLabel })}
            />
            {duty.positionFailure && <PositionFailureNotice failure={duty.positionFailure} />}
          </>
        )}
        {duty.error && <Notice tone="danger" message={getErrorMessage(duty.error)} />}
        <Figures title={t('figures.today')} figures={shift.today} />
        {nextOrder && (
          <ListRow
            icon="calendar-clock-outline"
            title={formatRelativeDateTime(nextOrder.serviceAt)}
            subtitle={`${t('duty.nextOrder')} · ${nextOrder.pickup.address}`}
            onPress={() => navigation.navigate('DriverUpcoming')}
          />
        )}
      </Sheet>
      <PermissionDialog
        isVisible={duty.isExplaining}
        onContinue={duty.acceptExplanation}
        onClose={duty.closeExplanation}
      />
    </>
  );
}
