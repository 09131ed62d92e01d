import { ReasonDialog, type ReasonDialogProps } from '../../components/ReasonDialog';
import { ConflictNotice } from './ConflictNotice';
import type { BaseOrderState } from './useBaseOrder';

interface OrderReasonDialogProps extends Omit<ReasonDialogProps, 'onSubmit'> {
  state: BaseOrderState;
  successMessage: string;
  sendRequest: (request: {
    path: { order_id: string };
    reason: string;
    version: number;
  }) => Promise<unknown>;
}

/** A `ReasonDialog` whose request carries the version of the order that the operator has seen. */
export function OrderReasonDialog({
  state,
  successMessage,
  sendRequest,
  isSubmitDisabled,
  children,
  ...props
}: OrderReasonDialogProps) {
  const { id, version } = state.baseOrder;
  return (
    <ReasonDialog
      {...props}
      isSubmitDisabled={state.hasConflict || isSubmitDisabled}
      onSubmit={(reason) =>
        state.saveChange(
          () => sendRequest({ path: { order_id: id }, reason, version }),
          successMessage,
        )
      }
    >
      {state.hasConflict ? <ConflictNotice state={state} /> : children}
    </ReasonDialog>
  );
}
