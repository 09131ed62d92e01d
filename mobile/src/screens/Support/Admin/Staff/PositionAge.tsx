import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { formatDuration } from '@/utils/format';
import { NO_BREAK_SPACE } from '@/utils/locale';

const STALE_POSITION_AGE_S = 60;

export function PositionAge({ fixedAt }: { fixedAt: string }) {
  const { t } = useTranslation('admin');
  const ageS = Math.max(0, Math.floor((useServerTime() - Date.parse(fixedAt)) / 1000));
  if (ageS >= STALE_POSITION_AGE_S) {
    const label = t('fleet.positionAge', { age: formatDuration(ageS) });
    return <Badge label={label} tone="danger" icon="signal-off" />;
  }
  return (
    <Text variant="label" isTabular>
      {t('fleet.positionAge', { age: `${ageS}${NO_BREAK_SPACE}s` })}
    </Text>
  );
}
