import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  tone?: 'danger';
  disabled?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  tone,
  disabled,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textSecondary" />,
  testID,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <Icon name={icon} color={tone ?? 'textSecondary'} /> : leading}
      <View style={styles.texts}>
        <Text weight="medium" color={tone} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="label" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="label" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable style={styles.row} disabled={disabled} onPress={onPress} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
});
