import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '@/api/errors';
import type { SupportOrder } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { SkeletonList } from '@/components/Skeleton';
import { spacing } from '@/theme';

import { useShortcut } from '../useShortcut';
import { CancelDialog } from './dialogs/CancelDialog';
import { EditOrderDialog } from './dialogs/EditOrderDialog';
import { OpenIncidentDialog, ResolveIncidentDialog } from './dialogs/incidentDialogs';
import { RemoveDriverDialog, StepDialog } from './dialogs/stepDialogs';
import type { OrderAction } from './orderAction';
import { OrderDetail } from './OrderDetail';

/** `invalid_input` is the server's answer to an id that is not a UUID. */
const MISSING_ORDER_CODES = ['not_found', 'invalid_input'];

interface OrderPanelProps {
  query: UseQueryResult<SupportOrder, unknown>;
  onClose: () => void;
}

export function OrderPanel({ query, onClose }: OrderPanelProps) {
  const { t } = useTranslation('support');
  const panelRef = useRef<View>(null);
  const [action, setAction] = useState<OrderAction | null>(null);
  useShortcut('Escape', onClose);

  // The panel comes after every row and marker in the tab order, so it takes the focus.
  useEffect(() => {
    if (action === null) panelRef.current?.focus();
  }, [action]);

  function renderDialog(order: SupportOrder) {
    const props = { order, onClose: () => setAction(null) };
    switch (action) {
      case 'edit':
        return <EditOrderDialog {...props} />;
      case 'cancel':
        return <CancelDialog {...props} />;
      case 'removeDriver':
        return <RemoveDriverDialog {...props} />;
      case 'makeStep':
        return <StepDialog {...props} />;
      case 'openIncident':
        return <OpenIncidentDialog {...props} />;
      case 'openIncidentToCancel':
        return <OpenIncidentDialog {...props} onContinueToCancel={() => setAction('cancel')} />;
      case 'resolveIncident':
        return <ResolveIncidentDialog {...props} />;
      case null:
        return null;
    }
  }

  const skeleton = (
    <View style={styles.skeleton}>
      <SkeletonList rowCount={5} />
    </View>
  );
  return (
    <View ref={panelRef} testID="order-panel" tabIndex={-1} style={styles.panel}>
      {MISSING_ORDER_CODES.includes(getErrorCode(query.error)) ? (
        <EmptyState
          icon="file-question-outline"
          title={t('order.notFound.title')}
          message={t('order.notFound.message')}
          action={{ label: t('order.close'), onPress: onClose }}
        />
      ) : (
        <QueryState query={query} skeleton={skeleton}>
          {(order) => (
            <>
              <OrderDetail order={order} onAction={setAction} onClose={onClose} />
              {renderDialog(order)}
            </>
          )}
        </QueryState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  skeleton: { padding: spacing.xl },
});
