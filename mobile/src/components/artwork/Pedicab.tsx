import { Circle, G, Path, Rect } from 'react-native-svg';

import type { ArtworkColors } from '@/theme/artworkColors';

interface PartProps {
  colors: ArtworkColors;
}

function Wheel({ x, tire, spoke }: { x: number; tire: string; spoke: string }) {
  return (
    <G transform={`translate(${x} 183)`}>
      <Path
        d="M-25 0H25M0 -25V25M-21.6 -12.5L21.6 12.5M-12.5 -21.6L12.5 21.6M-21.6 12.5L21.6 -12.5M-12.5 21.6L12.5 -21.6"
        stroke={spoke}
        strokeWidth={0.9}
      />
      <Circle r={26} stroke={tire} strokeWidth={4.5} />
      <Circle r={4.5} fill={tire} />
    </G>
  );
}

function Passenger({ colors }: PartProps) {
  return (
    <G>
      <Path d="M124 141L156 139L167 168" stroke={colors.trousers} strokeWidth={11} />
      <Path d="M166 173h11" stroke={colors.tire} strokeWidth={6} />
      <Path d="M110 104c-7 -2 -6 -25 9 -25c7 0 12 5 11 11Z" fill={colors.hair} />
      <Path d="M120 98v10" stroke={colors.lightSkin} strokeWidth={6} />
      <Path d="M119 114L121 138" stroke={colors.coat} strokeWidth={20} />
      <Circle cx={121.5} cy={92} r={9} fill={colors.lightSkin} />
      <Path
        d="M110 96c-2 -18 19 -20 21 -8c-6 1 -10 -1 -12 -3c0 6 -3 10 -9 11Z"
        fill={colors.hair}
      />
      <Path d="M143 121L151 109" stroke={colors.lightSkin} strokeWidth={5.5} />
      <Path d="M122 113L139 125L145 118" stroke={colors.coat} strokeWidth={8} />
    </G>
  );
}

function Cabin({ colors }: PartProps) {
  return (
    <G>
      <Path d="M100 112L106 146" stroke={colors.seat} strokeWidth={14} />
      <Path d="M172 64C176 100 170 130 152 158" stroke={colors.bodyShade} strokeWidth={2.5} />
      <Passenger colors={colors} />
      <Path
        d="M80 136C72 88 92 54 140 54C158 54 174 57 186 62a3.5 3.5 0 0 1 -2 6.5C120 60 96 78 97 136Z"
        fill={colors.bodyShade}
      />
      <Path d="M87 120C85 82 104 60 146 60" stroke={colors.trim} strokeWidth={1.5} />
      <Path
        d="M78 132a4 4 0 0 1 4 -4h18c8 0 10 9 20 9h18c10 0 14 6 17 16l6 19c1 3 3 4 6 4h17a4.5 4.5 0 0 1 0 9H152A33 33 0 0 0 91 168C82 160 78 148 78 132Z"
        fill={colors.body}
      />
      <Path d="M86 137h10c9 0 12 8 23 8h17" stroke={colors.trim} strokeWidth={2.5} />
      <Rect x={76} y={142} width={5} height={10} rx={2.5} fill={colors.coat} />
    </G>
  );
}

function Frame({ colors }: PartProps) {
  return (
    <G>
      <Path
        d="M184 182H216L205 138M216 182L255 139M267 183L251 124"
        stroke={colors.body}
        strokeWidth={5}
      />
      <Path d="M228 169L243 152" stroke={colors.bodyShade} strokeWidth={11} />
      <Path d="M237 169A33 33 0 0 1 287 157" stroke={colors.body} strokeWidth={3} />
      <Path d="M251 124l-2 -7h9M196 136h16" stroke={colors.tire} strokeWidth={4} />
      <Path d="M258 135l9 -4v10l-9 -2Z" fill={colors.jacket} />
      <Path d="M210 192L223 173" stroke={colors.tire} strokeWidth={2.5} />
      <Circle cx={216} cy={182} r={5.5} fill={colors.tire} />
    </G>
  );
}

function Driver({ colors }: PartProps) {
  return (
    <G>
      <Path d="M204 127L229 139L223 165" stroke={colors.trousers} strokeWidth={11} />
      <Path d="M221 170l11 1" stroke={colors.tire} strokeWidth={6} />
      <Path d="M223 84L219 94" stroke={colors.darkSkin} strokeWidth={6} />
      <Path d="M216 100L205 121" stroke={colors.jacket} strokeWidth={20} />
      <Path d="M242 114L252 116" stroke={colors.darkSkin} strokeWidth={6} />
      <Path d="M218 100L231 112L243 114" stroke={colors.jacketShade} strokeWidth={8} />
      <Circle cx={225} cy={78} r={9} fill={colors.darkSkin} />
      <Path d="M213 78a11.5 11.5 0 0 1 22 -6l5 3.5Z" fill={colors.body} />
    </G>
  );
}

/** The pedicab with its driver and a passenger, drawn back to front. */
export function Pedicab({ colors }: PartProps) {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Wheel x={103} tire={colors.farTire} spoke="none" />
      <Path d="M204 128L218 157L207 184" stroke={colors.trousersShade} strokeWidth={10} />
      <Path d="M205 189l10 3" stroke={colors.farTire} strokeWidth={6} />
      <Wheel x={267} tire={colors.tire} spoke={colors.spoke} />
      <Frame colors={colors} />
      <Cabin colors={colors} />
      <Wheel x={120} tire={colors.tire} spoke={colors.spoke} />
      <Driver colors={colors} />
    </G>
  );
}
