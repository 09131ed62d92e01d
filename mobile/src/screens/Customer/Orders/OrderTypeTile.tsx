import { View } from 'react-native';

import type { OrderType } from '@/api/generated';
import { OrderTypeIcon } from '@/components/OrderTypeIcon';
import { createStyles, radius, sizes } from '@/theme';

export function OrderTypeTile({ type, isAccented }: { type: OrderType; isAccented: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isAccented && styles.accented]}>
      <OrderTypeIcon type={type} color={isAccented ? 'accent' : 'text'} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: sizes.iconButton,
    height: sizes.iconButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  accented: { backgroundColor: colors.accentSurface },
}));
