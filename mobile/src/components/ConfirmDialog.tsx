import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { i18n } from '@/i18n';
import { onSessionEnd } from '@/stores/session';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { TopModalLayer } from './ModalLayer';
import { Text } from './Text';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmState {
  request: (ConfirmOptions & { resolve: (isConfirmed: boolean) => void }) | null;
}

const useConfirmStore = create<ConfirmState>(() => ({ request: null }));

function resolveRequest(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

// The host outlives the screens, and a request may name the previous user's data.
onSessionEnd(() => resolveRequest(false));

/** Resolves to true only when the confirm button is pressed; every dismissal resolves to false. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  resolveRequest(false);
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('discardChanges.title'),
    message: i18n.t('discardChanges.message'),
    confirmLabel: i18n.t('discardChanges.confirm'),
    cancelLabel: i18n.t('discardChanges.cancel'),
    isDestructive: true,
  });
}

/** Renders the request of `confirmAction`. Mounted once, at the root. */
export function ConfirmDialogHost() {
  const { t } = useTranslation();
  const request = useConfirmStore((state) => state.request);
  if (!request) return null;
  return (
    <Dialog
      isVisible
      title={request.title}
      showsCloseButton={false}
      layerComponent={TopModalLayer}
      onClose={() => resolveRequest(false)}
      footer={
        <>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'destructive' : 'primary'}
            onPress={() => resolveRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            onPress={() => resolveRequest(false)}
          />
        </>
      }
    >
      {request.message !== undefined && <Text color="textSecondary">{request.message}</Text>}
    </Dialog>
  );
}
