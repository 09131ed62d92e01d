import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useDutyTracking } from '@/location/driver/useDutyTracking';
import { startAlarm } from '@/shift/alarm';
import { useProposal } from '@/shift/proposal';
import { useShift } from '@/shift/useShift';
import { useShiftSync } from '@/shift/useShiftSync';
import { dismissCompletion, useOrderNoticesStore } from '@/stores/orderNotices';

import { OrderNoticePanel } from './OrderNoticePanel';
import { OverlayPanel } from './OverlayPanel';
import { ProposalActions } from './Proposal/ProposalActions';
import { ProposalSummary } from './Proposal/ProposalSummary';

interface ShiftLayoutProps {
  /** Home shows a proposal in its own sheet, beside the route on the map. */
  isHomeFocused: boolean;
  onOrderAccepted: () => void;
  children: ReactNode;
}

/** What a shift needs on every screen: tracking, the alarm, proposals and notices. */
export function ShiftLayout({ isHomeFocused, onOrderAccepted, children }: ShiftLayoutProps) {
  const { t } = useTranslation('driver');
  const shift = useShift().data;
  const proposal = useProposal();
  const notice = useOrderNoticesStore((state) => state.notices[0]);
  const isInForeground = useIsInForeground();
  useShiftSync();
  useDutyTracking(shift);

  // In the background, a notification makes the sound instead.
  const proposalKey = proposal?.key;
  useEffect(() => {
    if (!isInForeground || !(proposalKey ?? notice)) return undefined;
    return startAlarm({ isRepeated: proposalKey !== undefined });
  }, [proposalKey, notice, isInForeground]);

  useEffect(() => {
    if (proposalKey) dismissCompletion();
  }, [proposalKey]);

  const isAccepted = shift?.activeOrder?.state === 'driver_en_route';
  const handleOrderAccepted = useEffectEvent(onOrderAccepted);
  const previousProposalKeyRef = useRef(proposalKey);
  useEffect(() => {
    if (isAccepted && previousProposalKeyRef.current) handleOrderAccepted();
    previousProposalKeyRef.current = proposalKey;
  }, [isAccepted, proposalKey]);

  return (
    <>
      {children}
      {notice && <OrderNoticePanel notice={notice} />}
      {proposal && !notice && !isHomeFocused && (
        <OverlayPanel
          label={t(`proposal.title.${proposal.trip.type}`)}
          footer={<ProposalActions key={proposal.key} proposal={proposal} />}
        >
          <ProposalSummary proposal={proposal} />
        </OverlayPanel>
      )}
    </>
  );
}
