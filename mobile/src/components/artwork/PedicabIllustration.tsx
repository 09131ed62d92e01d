import Svg from 'react-native-svg';

import { useTheme } from '@/theme';
import { artworkColors } from '@/theme/artworkColors';

import { CityBackdrop } from './CityBackdrop';
import { Pedicab } from './Pedicab';

export const ILLUSTRATION_ASPECT_RATIO = 360 / 232;

export function PedicabIllustration({ width = 280 }: { width?: number }) {
  const colors = artworkColors[useTheme().scheme];
  return (
    <Svg width={width} height={width / ILLUSTRATION_ASPECT_RATIO} viewBox="0 0 360 232" aria-hidden>
      <CityBackdrop colors={colors} />
      <Pedicab colors={colors} />
    </Svg>
  );
}
