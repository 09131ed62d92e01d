import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { TouchableProps } from '@/components/Touchable';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { HoverTouchable } from '../components/HoverTouchable';
import { useIsCompact } from './useIsCompact';

interface NavigationItemProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  isCurrent?: boolean;
}

export function NavigationItem({ icon, label, isCurrent = false, ...props }: NavigationItemProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const color = isCurrent ? 'accent' : 'textSecondary';
  return (
    <HoverTouchable
      aria-label={label}
      aria-current={isCurrent ? 'page' : undefined}
      hoverStyle={styles.hovered}
      style={[styles.item, isCompact ? styles.stacked : styles.inline, isCurrent && styles.current]}
      {...props}
    >
      <Icon name={icon} size={sizes.smallIcon} color={color} />
      <Text
        variant={isCompact ? 'caption' : 'label'}
        weight={isCurrent ? 'semibold' : 'medium'}
        color={color}
        align={isCompact ? 'center' : 'left'}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </HoverTouchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: { alignItems: 'center', minHeight: sizes.touchTarget, borderRadius: radius.small },
  inline: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  stacked: { gap: spacing.xs, paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  hovered: { backgroundColor: colors.sheet },
  current: { backgroundColor: colors.accentSurface },
  label: { flexShrink: 1, maxWidth: '100%' },
}));
