import { useTranslation } from 'react-i18next';

import type { IncidentKind } from '@/api/generated';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCountdown } from '@/hooks/useCountdown';
import { createStyles, radius, sizes, spacing } from '@/theme';
import { formatCountdown } from '@/utils/format';

const kindIcons: Record<IncidentKind, IconName> = {
  customer_absent: 'account-question-outline',
  handover_failed: 'hand-back-left-off-outline',
  vehicle_problem: 'wrench-outline',
  parcel_problem: 'package-variant-closed-remove',
  accident: 'ambulance',
  other: 'dots-horizontal',
};

interface IncidentOptionProps {
  kind: IncidentKind;
  /** The option is disabled, with a countdown, until this time. */
  availableAt: string | null;
  isSelected: boolean;
  onSelect: () => void;
}

export function IncidentOption({ kind, availableAt, isSelected, onSelect }: IncidentOptionProps) {
  const { t } = useTranslation('driver');
  const styles = useStyles();
  const remainingS = useCountdown(availableAt);
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={remainingS > 0}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon name={kindIcons[kind]} color={color} />
      <Text weight="medium" color={color} style={styles.label}>
        {t(`incident.kinds.${kind}`)}
      </Text>
      {remainingS > 0 && (
        <Text variant="label" isTabular>
          {t('incident.availableIn', { time: formatCountdown(remainingS) })}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.iconButton,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent },
  label: { flex: 1 },
}));
