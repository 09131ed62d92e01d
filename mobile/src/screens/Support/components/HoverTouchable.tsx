import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/Touchable';

interface HoverTouchableProps extends TouchableProps {
  hoverStyle: StyleProp<ViewStyle>;
}

/** A `Touchable` that applies `hoverStyle` under the pointer; `style` overrides it. */
export function HoverTouchable({ hoverStyle, style, ...props }: HoverTouchableProps) {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Touchable
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[isHovered && hoverStyle, style]}
      {...props}
    />
  );
}
