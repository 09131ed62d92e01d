import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { createTrackingLink, revokeTrackingLinks } from '@/api/generated';
import { listTrackingLinksOptions } from '@/api/generated/@tanstack/react-query.gen';
import { i18n } from '@/i18n';

import { type ShareMethod, shareText } from './shareText';

export type SharingAction =
  | { kind: 'shareLink'; includesHandoverCode: boolean }
  | { kind: 'sharePickupCode'; code: string }
  | { kind: 'revokeLinks' };

/** Returns the number of active links, and one mutation whose result is that of the last action. */
export function useTrackingLinks(orderId: string) {
  const path = { order_id: orderId };
  const { data: links, refetch } = useQuery(listTrackingLinksOptions({ path }));
  // The server limits the links of an order, so reopening the share sheet reuses the last one.
  const urlsByCodeOption = useRef(new Map<boolean, string>());

  async function getLinkUrl(includesHandoverCode: boolean): Promise<string> {
    const knownUrl = urlsByCodeOption.current.get(includesHandoverCode);
    if (knownUrl) return knownUrl;
    const { data } = await createTrackingLink({ path, body: { includesHandoverCode } });
    urlsByCodeOption.current.set(includesHandoverCode, data.url);
    return data.url;
  }

  async function runAction(action: SharingAction): Promise<ShareMethod | 'revoked'> {
    switch (action.kind) {
      case 'shareLink': {
        const url = await getLinkUrl(action.includesHandoverCode);
        return shareText(i18n.t('tracking:share.message', { url }));
      }
      case 'sharePickupCode':
        return shareText(i18n.t('tracking:share.pickupCodeMessage', { code: action.code }));
      case 'revokeLinks':
        urlsByCodeOption.current.clear();
        await revokeTrackingLinks({ path });
        return 'revoked';
    }
  }

  const sharing = useMutation({ mutationFn: runAction, onSettled: () => refetch() });
  return { linkCount: links?.length ?? 0, sharing };
}
