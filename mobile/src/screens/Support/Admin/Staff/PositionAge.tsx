import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { formatDuration } from '@/utils/format';
import { NO_BREAK_SPACE } from '@/utils/locale';

const STALE_POSITION_AGE_S = 120;

export function PositionAge({ fixedAt }: { fixedAt: string }) {
  const { t } = useTranslation('admin');
  const ageS = Math.max(0, Math.floor((useServerTime() - Date.parse(fixedAt)) / 1000));
  const age = ageS < 60 ? `${ageS}${NO_BREAK_SPACE}s` : formatDuration(ageS);
  const label = t('fleet.positionAge', { age });
  if (ageS >= STALE_POSITION_AGE_S) return <Badge label={label} tone="danger" icon="signal-off" />;
  return (
    <Text variant="label" isTabular>
      {label}
    </Text>
  );
}
