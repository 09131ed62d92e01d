import type { SupportOrder } from '@/api/generated';

export type OrderAction =
  | 'edit'
  | 'cancel'
  | 'removeDriver'
  | 'makeStep'
  | 'openIncident'
  | 'openIncidentToCancel'
  | 'resolveIncident';

export interface OrderSectionProps {
  order: SupportOrder;
  onAction: (action: OrderAction) => void;
}

export interface OrderDialogProps {
  /** The order as last fetched, which may change while the dialog is open. */
  order: SupportOrder;
  onClose: () => void;
}
