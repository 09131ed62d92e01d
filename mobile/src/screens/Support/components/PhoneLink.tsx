import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { callPhone } from '@/utils/callPhone';
import { formatPhone } from '@/utils/phone';

/** Renders nothing for the empty `phone` of a deleted account. */
export function PhoneLink({ phone }: { phone: string | null }) {
  const { t } = useTranslation('support');
  if (!phone) return null;
  return (
    <Touchable
      aria-label={t('callPhone', { phone: formatPhone(phone) })}
      onPress={() => void callPhone(phone)}
    >
      <Text variant="label" weight="medium" color="accent" isTabular>
        {formatPhone(phone)}
      </Text>
    </Touchable>
  );
}
