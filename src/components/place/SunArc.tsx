import Svg, { Circle, Line, Path } from 'react-native-svg';
import { colors } from '../../theme';

const RADIUS = 40;
const ARC_START = `M${-RADIUS} 0A${RADIUS} ${RADIUS} 0 0 1`;
const MOON_PATH = 'M2 -27a9 9 0 1 0 7 13 8 8 0 0 1-7-13Z';

function Sun({ progress }: { progress: number }) {
  const x = -RADIUS * Math.cos(progress * Math.PI);
  const y = -RADIUS * Math.sin(progress * Math.PI);
  return (
    <>
      <Path d={`${ARC_START} ${x} ${y}V0Z`} fill={colors.caution} opacity={0.14} />
      <Path d={`${ARC_START} ${x} ${y}`} fill="none" stroke={colors.caution} strokeWidth={2} />
      <Circle cx={x} cy={y} r={10} fill={colors.caution} opacity={0.25} />
      <Circle cx={x} cy={y} r={6} fill={colors.caution} />
    </>
  );
}

/** The sun at `progress` along its path, from 0 to 1, or the moon when `progress` is null. */
export function SunArc({ progress }: { progress: number | null }) {
  return (
    <Svg aria-hidden width="100%" height={62} viewBox="-56 -51 112 62">
      <Path
        d={`${ARC_START} ${RADIUS} 0`}
        fill="none"
        stroke={colors.outline}
        strokeWidth={1.5}
        strokeDasharray={[2, 4]}
        strokeLinecap="round"
      />
      <Line x1={-54} x2={54} y1={0} y2={0} stroke={colors.outline} strokeLinecap="round" />
      {progress === null ? (
        <Path d={MOON_PATH} fill={colors.accent} />
      ) : (
        <Sun progress={progress} />
      )}
    </Svg>
  );
}
