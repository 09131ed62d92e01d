import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ParcelSize } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStyles, radius, spacing } from '@/theme';

import type { TripControl } from './tripSchema';

export const PARCEL_WEIGHTS_KG: Record<ParcelSize, number> = { S: 5, M: 15, L: 40 };

const PARCEL_SIZES: ParcelSize[] = ['S', 'M', 'L'];
const ICON_SIZES: Record<ParcelSize, number> = { S: 20, M: 26, L: 32 };

interface ParcelSizeFieldProps {
  control: TripControl;
  disabled?: boolean;
}

export function ParcelSizeField({ control, disabled }: ParcelSizeFieldProps) {
  const { t } = useTranslation('ordering');
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'parcelSize' }).field;
  return (
    <View role="radiogroup" aria-label={t('fields.parcelSize')} style={styles.row}>
      {PARCEL_SIZES.map((size) => {
        const isSelected = size === value;
        const color = isSelected ? 'onAccent' : 'text';
        const weight = t('fields.parcelWeight', { weightKg: PARCEL_WEIGHTS_KG[size] });
        return (
          <Touchable
            key={size}
            role="radio"
            aria-label={`${size}, ${weight}`}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(size)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <View style={styles.size}>
              <Icon name="package-variant-closed" size={ICON_SIZES[size]} color={color} />
              <Text weight="semibold" color={color}>
                {size}
              </Text>
            </View>
            <Text variant="caption" align="center" color={isSelected ? color : 'textSecondary'}>
              {weight}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent },
  size: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: ICON_SIZES.L },
}));
