import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { Divider } from './Divider';
import { FieldError } from './FieldError';
import { ROUTE_MARK_SIZE, RouteMark } from './RouteMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RouteRowProps {
  kind: 'pickup' | 'dropoff';
  address: string | null;
  placeholder?: string;
  error?: string;
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
}

function RouteRow({
  kind,
  address,
  placeholder,
  error,
  trailing,
  disabled,
  onPress,
}: RouteRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = address ?? placeholder ?? '';
  const label = `${t(`route.${kind}`)}, ${text}`;
  const content = (
    <>
      <RouteMark kind={kind} />
      <Text
        weight="medium"
        color={address ? 'text' : 'textSecondary'}
        numberOfLines={2}
        style={styles.address}
      >
        {text}
      </Text>
      {trailing}
    </>
  );
  return (
    <View testID={`route-${kind}`}>
      {onPress ? (
        <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={styles.row}>
          {content}
        </View>
      )}
      {Boolean(error) && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

interface RouteCardProps {
  pickup: string | null;
  /** Undefined hides the row; null shows `dropoffPlaceholder`. */
  dropoff?: string | null;
  pickupPlaceholder?: string;
  dropoffPlaceholder?: string;
  pickupError?: string;
  dropoffError?: string;
  dropoffTrailing?: ReactNode;
  onPressPickup?: () => void;
  onPressDropoff?: () => void;
  variant?: 'card' | 'floating';
  disabled?: boolean;
}

export function RouteCard({ variant = 'card', disabled, ...props }: RouteCardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, variant === 'floating' && styles.floating]}>
      <RouteRow
        kind="pickup"
        address={props.pickup}
        placeholder={props.pickupPlaceholder}
        error={props.pickupError}
        disabled={disabled}
        onPress={props.onPressPickup}
      />
      {props.dropoff !== undefined && (
        <>
          <Divider style={styles.divider} />
          <RouteRow
            kind="dropoff"
            address={props.dropoff}
            placeholder={props.dropoffPlaceholder}
            error={props.dropoffError}
            trailing={props.dropoffTrailing}
            disabled={disabled}
            onPress={props.onPressDropoff}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  floating: {
    backgroundColor: colors.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: floatingShadow,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.iconButton,
    paddingVertical: spacing.sm,
  },
  address: { flex: 1 },
  divider: { marginLeft: ROUTE_MARK_SIZE + spacing.md },
  error: { marginLeft: ROUTE_MARK_SIZE + spacing.sm, paddingBottom: spacing.sm },
}));
