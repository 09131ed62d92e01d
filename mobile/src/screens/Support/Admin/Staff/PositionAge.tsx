import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useServerTime } from '@/hooks/useServerTime';

import { formatPositionAge, STALE_POSITION_AGE_MS } from '../../positionAge';

export function PositionAge({ fixedAt }: { fixedAt: string }) {
  const { t } = useTranslation('admin');
  const ageMs = useServerTime() - Date.parse(fixedAt);
  const label = t('fleet.positionAge', { age: formatPositionAge(ageMs) });
  if (ageMs >= STALE_POSITION_AGE_MS) {
    return <Badge label={label} tone="danger" icon="signal-off" />;
  }
  return (
    <Text variant="label" isTabular>
      {label}
    </Text>
  );
}
