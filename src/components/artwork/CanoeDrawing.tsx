import { Circle, G, Path } from 'react-native-svg';
import { artworkColors as art, hubColors } from '../../theme';

export function CanoeDrawing() {
  return (
    <>
      <Path fill={art.horizon} d="M44 60q0-18 7-25 6-3 10 2l-1 23z" />
      <Circle cx={58} cy={26} r={6} fill={art.buff} />
      <Path fill={art.bark} d="M47 23l5-1q1-7 7-6t6 7l5 3z" />
      <Path fill={art.red} d="M6 46q14 11 54 11t54-11q4 16-10 26H16Q2 62 6 46z" />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M6 46q14 11 54 11t54-11" stroke={art.cream} strokeWidth={2.5} />
        <Path d="M56 39l11 1 10-7M54 41l5 10 9 1" stroke={art.ember} strokeWidth={4.5} />
        <Path d="M79 29L61 67" stroke={art.buff} strokeWidth={2.5} />
        <Path d="M62 65l-5 10" stroke={art.buff} strokeWidth={7} />
        <Path
          d="M6 74q9-6 18 0t18 0 18 0 18 0 18 0 18 0M26 84q9-5 18 0t18 0 18 0 18 0"
          stroke={hubColors.rideAndBoat.accent}
          strokeWidth={2.5}
          opacity={0.7}
        />
      </G>
    </>
  );
}
