import type {ReactNode} from 'react';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {BRAND} from '../../constant';

const ROAD =
  'M-200 112H60q20 0 20-20V70q0-20 20-20h160q20 0 20 20v8q0 20 20 20h260';
const STOPS = [
  [36, 112],
  [80, 78],
  [280, 72],
  [326, 98],
];
const TORN_EDGE = 'l-7 6l-7-6'.repeat(8);
const SLIP = `M124 14q0-8 8-8h96q8 0 8 8v120${TORN_EDGE}z`;
const PRINT = [
  [138, 68, 50],
  [204, 68, 18],
  [138, 80, 36],
  [198, 80, 24],
];

/** A slip in front of a route and its stops. */
export const WelcomeArt = (): ReactNode => (
  <Svg aria-hidden width="100%" height="100%" viewBox="0 0 360 148">
    <Path d={ROAD} stroke={BRAND.sky} strokeWidth={4} fill="none" />
    {STOPS.map(([x, y]) => (
      <Circle
        key={x}
        cx={x}
        cy={y}
        r={7}
        fill={BRAND.navy}
        stroke={BRAND.white}
        strokeWidth={3.5}
      />
    ))}
    <G transform="rotate(-5 180 74)" fill={BRAND.navy}>
      <Path d={SLIP} fill={BRAND.white} />
      <Rect x={165} y={20} width={30} height={31} rx={7} />
      <Rect x={168} y={47} width={6} height={8} rx={2} />
      <Rect x={186} y={47} width={6} height={8} rx={2} />
      <Rect x={169} y={25} width={22} height={12} rx={3} fill={BRAND.sky} />
      <Circle cx={172} cy={44} r={2.2} fill={BRAND.white} />
      <Circle cx={188} cy={44} r={2.2} fill={BRAND.white} />
      {PRINT.map(([x, y, width]) => (
        <Rect
          key={`${x} ${y}`}
          x={x}
          y={y}
          width={width}
          height={5}
          rx={2.5}
          opacity={0.25}
        />
      ))}
      <Path
        d="M138 98h84"
        stroke={BRAND.navy}
        strokeWidth={1.5}
        strokeDasharray="4 4"
        opacity={0.4}
      />
      <Rect x={138} y={111} width={24} height={7} rx={3.5} />
      <Rect x={184} y={108} width={38} height={13} rx={4} />
    </G>
  </Svg>
);
