import type { Handover } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatTime } from '@/utils/dates';

/** Returns when (`title`) and how (`message`) the child or the parcel was handed over. */
export function describeHandover({ at, method, receiverName }: Handover) {
  return {
    title: i18n.t('tracking:handover.title', { time: formatTime(at) }),
    message: i18n.t(`tracking:handover.${method}`, { name: receiverName }),
  };
}
