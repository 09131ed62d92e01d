import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { CustomerOrder } from '@/api/generated';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';

import { getHandoverContactName, isPickupCodeNeeded } from './OrderCodes';
import { type SharingAction, useTrackingLinks } from './useTrackingLinks';

export function ShareDialog({ order, onClose }: { order: CustomerOrder; onClose: () => void }) {
  const { t } = useTranslation('tracking');
  const { linkCount, sharing } = useTrackingLinks(order.id);
  const [includesHandoverCode, setIncludesHandoverCode] = useState(false);

  function getButtonProps(action: SharingAction) {
    return {
      disabled: sharing.isPending,
      isLoading: sharing.isPending && sharing.variables.kind === action.kind,
      onPress: () => sharing.mutate(action),
    };
  }

  return (
    <Dialog
      isVisible
      title={t('share.title')}
      onClose={onClose}
      footer={
        <>
          {sharing.isError && <Notice tone="danger" message={getErrorMessage(sharing.error)} />}
          {sharing.data === 'revoked' && <Notice icon="link-off" message={t('share.revoked')} />}
          {sharing.data === 'clipboard' && (
            <Notice tone="accent" icon="check-circle-outline" message={t('share.copied')} />
          )}
          <Button
            icon="share-variant-outline"
            label={t('share.submit')}
            {...getButtonProps({ kind: 'shareLink', includesHandoverCode })}
          />
          {isPickupCodeNeeded(order) && order.type !== 'pickup' && (
            <Button
              variant="text"
              size="small"
              label={t('share.pickupCode')}
              {...getButtonProps({ kind: 'sharePickupCode', code: order.pickupCode })}
            />
          )}
        </>
      }
    >
      <Text variant="label" color="textSecondary">
        {t('share.explanation')}
      </Text>
      {order.handoverCode !== null && order.endedAt === null && (
        <View>
          <Switch
            label={t('share.includesCode')}
            value={includesHandoverCode}
            onValueChange={setIncludesHandoverCode}
          />
          <Text variant="caption" color="textSecondary">
            {t('share.codeHint', { name: getHandoverContactName(order) })}
          </Text>
        </View>
      )}
      {linkCount > 0 && (
        <ListRow
          icon="link-variant"
          title={t('share.linkCount', { count: linkCount })}
          trailing={
            <Button
              variant="danger"
              size="small"
              label={t('share.revoke')}
              {...getButtonProps({ kind: 'revokeLinks' })}
            />
          }
        />
      )}
    </Dialog>
  );
}
