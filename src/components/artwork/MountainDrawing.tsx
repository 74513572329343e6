import { Circle, Path } from 'react-native-svg';
import { artworkColors as art } from '../../theme';
import { buildPinePath } from './buildPinePath';

const pines = buildPinePath(96, 86, 46) + buildPinePath(110, 86, 32) + buildPinePath(20, 86, 30);

export function MountainDrawing() {
  return (
    <>
      <Circle cx={86} cy={26} r={13} fill={art.horizon} />
      <Path fill={art.darkSlate} d="M46 82l36-48 34 48z" />
      <Path fill={art.slate} d="M4 82l46-66 44 66z" />
      <Path fill={art.darkSlate} d="M50 16l44 66H60l5-18-13-14 4-14z" opacity={0.6} />
      <Path fill={art.cream} d="M50 16l15 22-8-3-5 8-6-8-12 4z" />
      <Path fill={art.olive} d="M2 86q4-12 30-12 16 0 30 3 20-7 38-3 16 3 18 12z" />
      <Path fill={art.foreground} d={pines} />
      <Path
        d="M12 26q4-4 7 1 3-5 7-1M24 14q3-3 5 1 2-4 5-1"
        fill="none"
        stroke={art.cream}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </>
  );
}
