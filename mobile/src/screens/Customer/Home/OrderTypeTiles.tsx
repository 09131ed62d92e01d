import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { OrderType } from '@/api/generated';
import { OrderTypeIcon } from '@/components/OrderTypeIcon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStyles, radius, sizes, spacing } from '@/theme';

const ORDER_TYPES: OrderType[] = ['ride', 'child', 'delivery', 'pickup', 'tour'];
const ICON_SIZE = 28;

/** Five labels fit on one row from this screen width, divided by the font scale. */
const MIN_SINGLE_ROW_WIDTH = 310;

interface OrderTypeTilesProps {
  selectedType: OrderType;
  disabled: boolean;
  onSelect: (type: OrderType) => void;
}

export function OrderTypeTiles({ selectedType, disabled, onSelect }: OrderTypeTilesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isWrapped = width / fontScale < MIN_SINGLE_ROW_WIDTH;

  return (
    <View style={[styles.row, isWrapped && styles.wrappedRow]}>
      {ORDER_TYPES.map((type) => {
        const isSelected = type === selectedType && !disabled;
        return (
          <Touchable
            key={type}
            testID={`tile-${type}`}
            aria-label={t(`orderType.${type}`)}
            disabled={disabled}
            style={[styles.tile, isWrapped && styles.wrappedTile]}
            onPress={() => onSelect(type)}
          >
            <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
              <OrderTypeIcon
                type={type}
                size={ICON_SIZE}
                color={isSelected ? 'onAccent' : 'text'}
              />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              align="center"
              numberOfLines={1}
              style={styles.label}
            >
              {t(`orderTypeShort.${type}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  wrappedRow: { flexWrap: 'wrap' },
  tile: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget, gap: spacing.xs },
  wrappedTile: { flexBasis: '30%' },
  iconFrame: {
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selectedIconFrame: { backgroundColor: colors.accent },
  // On a narrow screen the longest label needs part of the gap between tiles.
  label: { alignSelf: 'center', width: '120%', maxWidth: '120%' },
}));
