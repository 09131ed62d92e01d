import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

export const ROUTE_MARK_SIZE = 12;

export function RouteMark({ kind }: { kind: 'pickup' | 'dropoff' }) {
  const styles = useStyles();
  return <View style={[styles.mark, styles[kind]]} />;
}

const useStyles = createStyles(({ colors }) => ({
  mark: { width: ROUTE_MARK_SIZE, height: ROUTE_MARK_SIZE },
  pickup: { borderRadius: radius.full, backgroundColor: colors.accent },
  dropoff: { borderRadius: 3, backgroundColor: colors.text },
}));
