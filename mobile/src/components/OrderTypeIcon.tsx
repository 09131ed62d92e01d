import type { OrderType } from '@/api/generated';
import { type ColorName, sizes } from '@/theme';

import { PedicabGlyph } from './artwork/PedicabGlyph';
import { Icon, type IconName } from './Icon';

const typeIcons: Record<Exclude<OrderType, 'ride'>, IconName> = {
  child: 'human-male-child',
  delivery: 'package-variant-closed',
  pickup: 'archive-arrow-down',
  tour: 'binoculars',
};

/** The glyph has finer strokes than the icon font and needs this scale to weigh the same. */
const GLYPH_SCALE = 1.25;

interface OrderTypeIconProps {
  type: OrderType;
  size?: number;
  color?: ColorName;
}

export function OrderTypeIcon({ type, size = sizes.icon, color = 'text' }: OrderTypeIconProps) {
  if (type === 'ride') return <PedicabGlyph size={size * GLYPH_SCALE} color={color} />;
  return <Icon name={typeIcons[type]} size={size} color={color} />;
}
