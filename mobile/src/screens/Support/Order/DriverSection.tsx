import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { formatTime } from '@/utils/dates';

import { PhoneLink } from '../components/PhoneLink';
import { DriverCandidates } from './DriverCandidates';
import type { OrderSectionProps } from './orderAction';
import { ButtonRow, DetailRow, Section } from './Section';

const REPLACEABLE_STATES = ['assigned', 'driver_en_route', 'arrived'];

export function DriverSection({ order, onAction }: OrderSectionProps) {
  const { t } = useTranslation('support');
  const [isReplacing, setIsReplacing] = useState(false);
  const { driver, state, acceptBy } = order;
  const isReplaceable = REPLACEABLE_STATES.includes(state);
  const candidates = <DriverCandidates order={order} onAssigned={() => setIsReplacing(false)} />;

  if (state === 'requested') return <Section title={t('driver.candidates')}>{candidates}</Section>;
  if (!driver) return null;
  const isAcceptancePending = state === 'assigned' && acceptBy !== null;
  return (
    <Section title={t('driver.title')}>
      <DetailRow
        title={`${driver.firstName} · ${driver.vehicleLabel}`}
        caption={isAcceptancePending ? t('driver.acceptBy', { time: formatTime(acceptBy) }) : ''}
      >
        <PhoneLink phone={driver.phone} />
      </DetailRow>
      {/* A failed child hand-over has its own actions, in the alert. */}
      {!order.endedAt && order.attentionReason !== 'handover_failed' && (
        <ButtonRow>
          {isReplaceable && (
            <>
              <Button
                label={t('driver.replace')}
                aria-expanded={isReplacing}
                variant={isReplacing ? 'tonal' : 'secondary'}
                size="small"
                onPress={() => setIsReplacing(!isReplacing)}
              />
              <Button
                label={t('driver.remove.action')}
                variant="secondary"
                size="small"
                onPress={() => onAction('removeDriver')}
              />
            </>
          )}
          <Button
            label={t('incident.open.action')}
            icon="alert-outline"
            variant="secondary"
            size="small"
            onPress={() => onAction('openIncident')}
          />
        </ButtonRow>
      )}
      {isReplaceable && isReplacing && candidates}
    </Section>
  );
}
