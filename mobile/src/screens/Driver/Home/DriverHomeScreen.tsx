import { useIsFocused } from '@react-navigation/native';

import { ErrorState } from '@/components/ErrorState';
import { SheetSkeleton } from '@/components/order/SheetSkeleton';
import { Sheet } from '@/components/sheet';
import { useProposal } from '@/shift/proposal';
import { useShift } from '@/shift/useShift';
import { useOrderNoticesStore } from '@/stores/orderNotices';

import { OrderSheet } from '../Order/OrderSheet';
import { ProposalActions } from '../Proposal/ProposalActions';
import { ProposalSummary } from '../Proposal/ProposalSummary';
import { CompletionSheet } from './CompletionSheet';
import { DriverMap } from './DriverMap';
import { DriverMenu } from './DriverMenu';
import { DutySheet } from './DutySheet';
import { StatusPill } from './StatusPill';

export function DriverHomeScreen() {
  const { data: shift, error, refetch } = useShift();
  const proposal = useProposal();
  const completedOrder = useOrderNoticesStore((state) => state.completedOrder);
  const isFocused = useIsFocused();

  function renderSheet() {
    if (!shift) {
      return (
        <Sheet>
          {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SheetSkeleton />}
        </Sheet>
      );
    }
    if (proposal) {
      // Over another screen, `ShiftLayout` shows the proposal.
      if (!isFocused) return null;
      return (
        <Sheet
          key={proposal.key}
          testID="proposal-sheet"
          footer={<ProposalActions proposal={proposal} />}
        >
          <ProposalSummary proposal={proposal} />
        </Sheet>
      );
    }
    if (shift.activeOrder)
      return <OrderSheet key={shift.activeOrder.id} order={shift.activeOrder} />;
    if (completedOrder) return <CompletionSheet order={completedOrder} today={shift.today} />;
    return <DutySheet shift={shift} />;
  }

  return (
    <DriverMap
      shift={shift}
      trip={proposal?.trip ?? shift?.activeOrder ?? null}
      // The key closes the drawer, which would cover a new proposal.
      topLeft={<DriverMenu key={proposal?.key} />}
      topRight={shift && <StatusPill isOnDuty={shift.onDuty} />}
    >
      {renderSheet()}
    </DriverMap>
  );
}
