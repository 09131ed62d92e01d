import Svg, { Circle, G, Path } from 'react-native-svg';

import { type ColorName, sizes, useTheme } from '@/theme';

interface PedicabGlyphProps {
  size?: number;
  color?: ColorName;
}

export function PedicabGlyph({ size = sizes.icon, color = 'text' }: PedicabGlyphProps) {
  const ink = useTheme().colors[color];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <G fill={ink}>
        <Path d="M2 24V20C2 12 7.5 7 15.5 7H23a1.8 1.8 0 0 1 0 3.6H18C11.5 11.5 8.5 15.5 8 22H16.5c2 0 3 1 3.8 2.6L23.5 32H21A9.4 9.4 0 0 0 5 29C3 28 2 26.5 2 24Z" />
        <Circle cx={33.4} cy={10.4} r={3.3} />
      </G>
      <G fill="none" stroke={ink} strokeWidth={2.6} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={12.4} cy={35} r={5.7} />
        <Path d="M3.4 31.2a5.9 5.9 0 0 0 1.6 9.2" strokeWidth={2} />
        <Circle cx={39.8} cy={35} r={5.7} />
        <Path d="M12.4 35H28M39.8 35L38 22L34 20.5L31 16.8" />
        <Path d="M30.6 17L26.8 23.4" strokeWidth={4.6} />
        <Path d="M26.8 23.8L31.6 27.4L29 34.6" strokeWidth={3.2} />
      </G>
    </Svg>
  );
}
