import { Circle, G, Path, Rect } from 'react-native-svg';

import type { ArtworkColors } from '@/theme/artworkColors';

const GROUND_Y = 212;
const FLOOR_HEIGHT = 20;
const BAY_WIDTH = 13;
const ROOF_HEIGHT = 14;

interface BuildingProps {
  x: number;
  bayCount: number;
  floorCount: number;
  colors: ArtworkColors;
}

/** An apartment building with a mansard roof and a chimney. */
function Building({ x, bayCount, floorCount, colors }: BuildingProps) {
  const width = bayCount * BAY_WIDTH + 7;
  const height = floorCount * FLOOR_HEIGHT + 30;
  const top = GROUND_Y - height;
  return (
    <G>
      <Rect x={x} y={top} width={width} height={height} fill={colors.building} />
      <Path
        d={`M${x - 2} ${top}l7 -${ROOF_HEIGHT}h6v-6h6v6H${x + width - 5}l7 ${ROOF_HEIGHT}Z`}
        fill={colors.roof}
      />
      {Array.from({ length: bayCount * floorCount }, (_, index) => (
        <Path
          key={index}
          d={`M${x + 7 + (index % bayCount) * BAY_WIDTH} ${
            top + 20 + Math.floor(index / bayCount) * FLOOR_HEIGHT
          }v-9a3 3 0 0 1 6 0v9Z`}
          fill={index % 4 === 1 ? colors.roof : colors.window}
        />
      ))}
    </G>
  );
}

export function CityBackdrop({ colors }: { colors: ArtworkColors }) {
  return (
    <G>
      <Path d="M14 212C4 110 72 8 180 8S356 110 346 212Z" fill={colors.sky} />
      <Circle cx={246} cy={50} r={17} fill={colors.sun} />
      <Path
        d="M244 68a6 6 0 0 1 2 -11.6a10 10 0 0 1 18.5 -2a7 7 0 0 1 7.5 13.6ZM128 40a5 5 0 0 1 2 -9.6a8.5 8.5 0 0 1 16 -1a5.5 5.5 0 0 1 5 10.6Z"
        fill={colors.cloud}
      />
      <Path
        d="M84 212V150h40v-12h30v20h28v-34h6c0 -12 7 -19 14 -21v-9h3v9c7 2 14 9 14 21h6v26h30v-18h26v80Z"
        fill={colors.farBuilding}
      />
      <Building x={34} bayCount={3} floorCount={3} colors={colors} />
      <Building x={274} bayCount={3} floorCount={3} colors={colors} />
      <Path d="M13 172c0 -16 6 -32 14 -32s14 16 14 32a14 14 0 0 1 -28 0Z" fill={colors.tree} />
      <Path d="M316 166c0 -20 8 -40 17 -40s17 20 17 40a17 17 0 0 1 -34 0Z" fill={colors.tree} />
      <G fill="none" strokeLinecap="round">
        <Path
          d="M27 211V164m0 14l6 -6M333 211V154m0 20l-8 -8m8 -1l6 -6"
          stroke={colors.trunk}
          strokeWidth={2.5}
        />
        <Path d="M4 213H356" stroke={colors.ground} strokeWidth={4} />
        <Path d="M62 227h38m20 0h50m20 0h50m20 0h38" stroke={colors.ground} strokeWidth={3} />
      </G>
    </G>
  );
}
