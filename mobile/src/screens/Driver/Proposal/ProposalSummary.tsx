import { useTranslation } from 'react-i18next';

import { describeTrip } from '@/components/order/describeTrip';
import { SheetHeading } from '@/components/order/SheetHeading';
import { RouteCard } from '@/components/RouteCard';
import { Text } from '@/components/Text';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import type { Proposal } from '@/shift/proposal';
import { formatDuration } from '@/utils/format';
import { formatCents } from '@/utils/money';

import { DetailLine } from '../DetailLine';
import { ContactList } from '../Order/ContactList';
import { listContacts } from '../Order/contacts';
import { OrderInstructions, PickupTime } from '../Order/OrderFacts';
import { CountdownBar } from './CountdownBar';

export function ProposalSummary({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation('driver');
  const isSmallScreen = useIsSmallScreen();
  const { source, trip } = proposal;
  const { passengers, parcelSize, distanceM, durationS, tourMinutes, scheduledAt } = trip;
  const approachS = source === 'offer' ? trip.approachS : null;
  const subtitle = [
    describeTrip({ passengers, parcelSize }),
    approachS !== null &&
      t('proposal.approach', { duration: formatDuration(Math.max(approachS, 1)) }),
    source === 'assignment' && t('proposal.assigned'),
  ];
  const tripLength = describeTrip({ distanceM, durationS, tourMinutes });

  return (
    <>
      <SheetHeading
        title={t(`proposal.title.${trip.type}`)}
        subtitle={subtitle.filter(Boolean).join(' · ')}
        trailing={
          <Text variant={isSmallScreen ? 'title' : 'display'}>{formatCents(trip.totalCents)}</Text>
        }
      />
      <CountdownBar expiresAt={proposal.expiresAt} durationS={proposal.durationS} />
      <RouteCard pickup={trip.pickup.address} dropoff={trip.dropoff?.address} />
      <DetailLine
        icon="map-marker-distance"
        text={tourMinutes ? t('proposal.roundTrip', { duration: tripLength }) : tripLength}
      />
      <PickupTime scheduledAt={scheduledAt} />
      {source === 'assignment' && (
        <>
          <OrderInstructions order={trip} />
          <ContactList contacts={listContacts(trip).slice(0, 1)} />
        </>
      )}
    </>
  );
}
