import { Linking } from 'react-native';

import { showToast } from '@/components/Toast';
import { i18n } from '@/i18n';

import { formatPhone } from './phone';

/** Opens the dialer on the E.164 number `phone`; a device without one shows the number instead. */
export function callPhone(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() =>
    showToast(i18n.t('callFailed', { phone: formatPhone(phone) }), 'error'),
  );
}
