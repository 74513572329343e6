import { memo, useId } from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { artworkColors as art, colors } from '../../theme';
import { buildPinePath } from './buildPinePath';

const SHORE_Y = 146;

const shorePines = Array.from({ length: 112 }, (_, index) => {
  const height = 13 + 5 * Math.sin(index * 0.31) + 3 * Math.sin(index * 2.7);
  return buildPinePath(index * 7 + 3 * Math.sin(index * 1.7), SHORE_Y + 1, height);
}).join('');

const foregroundPines = (
  [
    [574, 200, 146],
    [546, 198, 96],
    [606, 200, 118],
    [640, 200, 84],
    [700, 200, 132],
    [742, 200, 100],
    [202, 196, 76],
    [224, 196, 50],
    [168, 198, 66],
    [60, 200, 70],
    [28, 200, 88],
  ] as const
)
  .map(([x, baseY, height]) => buildPinePath(x, baseY, height))
  .join('');

/** Dawn over a lake. A phone shows the middle half, and a tablet the whole width. */
export const Landscape = memo(function Landscape() {
  // Gradient ids must be unique among the copies on mounted screens.
  const id = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 780 200" preserveAspectRatio="xMidYMax slice">
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.page} />
          <Stop offset="0.52" stopColor={art.skyMiddle} />
          <Stop offset="0.78" stopColor={art.skyLow} />
          <Stop offset="0.95" stopColor={art.horizon} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset="0" stopColor={art.horizon} stopOpacity={0.8} />
          <Stop offset="1" stopColor={art.horizon} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}lake`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={art.lakeTop} />
          <Stop offset="0.5" stopColor={art.lakeMiddle} />
          <Stop offset="1" stopColor={colors.page} />
        </LinearGradient>
        <LinearGradient id={`${id}pines`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.7" stopColor={art.foreground} />
          <Stop offset="1" stopColor={colors.page} />
        </LinearGradient>
      </Defs>
      <Rect width={780} height={SHORE_Y} fill={`url(#${id}sky)`} />
      <Circle cx={488} cy={100} r={72} fill={`url(#${id}glow)`} />
      <Circle cx={488} cy={100} r={15} fill={art.sun} />
      <Path
        fill={art.farRidge}
        d="M0 124l52-12 46 8 60-15 56 16 44-5 40 4 38-14 26-7 22-12 14 3 16-6 15 8 11-1 22 14 30 9 34 5 48-13 60 12 64-20 82 24v24H0z"
      />
      <Path
        fill={art.cream}
        opacity={0.3}
        d="M366 97l18-10 14 3 16-6 15 8 11-1 13 8-14-3-8 5-14-9-9 10-10-7-9 5-5-7z"
      />
      <Path
        fill={art.nearRidge}
        d="M0 132q70-16 140-3t130-5q44-8 96 3t112 3q60-12 130-3t172-4v23H0z"
      />
      <Rect y={SHORE_Y} width={780} height={200 - SHORE_Y} fill={`url(#${id}lake)`} />
      <Path fill={art.treeLine} d={shorePines} />
      <Rect y={SHORE_Y - 4} width={780} height={6} fill={art.treeLine} />
      <Path
        stroke={art.sun}
        strokeWidth={1.6}
        strokeLinecap="round"
        opacity={0.6}
        d="M470 152h36M476 157h26M472 162h14m6 0h12M481 168h15M485 174h7"
      />
      <Path
        stroke={art.cream}
        strokeLinecap="round"
        opacity={0.18}
        d="M262 158h34M404 156h28M330 175h62M346 180h34M110 162h44M650 160h30"
      />
      <Path
        fill={art.foreground}
        d="M338 172q6-8 20-7l10 1q-2-5-1-8 2-4 7-3 3 1 4 2l7 2-8 1q-3 0-3 3 5 4 4 9z"
      />
      <Path fill={`url(#${id}pines)`} d={foregroundPines} />
      <Path fill={colors.page} d="M0 186q110-8 200 1t90 13H0zM470 200q60-14 130-15t180 1v14z" />
    </Svg>
  );
});
