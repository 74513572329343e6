import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { SexAge } from '../../../domain/tags/turkeyTag';
import { colors } from '../../theme';

const FEATHER_ANGLES = [-96, 96, -80, 80, -64, 64, -48, 48, -32, 32, -16, 16, 0];

/** A jake's fan is uneven: only the feathers within this angle have their full length. */
const JAKE_FULL_FEATHER_ANGLE = 16;

function TailFan({ isJake }: { isJake: boolean }) {
  return FEATHER_ANGLES.map(angle => {
    const scale = isJake && Math.abs(angle) > JAKE_FULL_FEATHER_ANGLE ? 0.72 : 1;
    return (
      <G key={angle} transform={`translate(44 45) rotate(${angle}) scale(${scale})`}>
        <Path d="M0 0 L-6 -37 Q0 -44 6 -37 Z" fill={colors.accent} />
        <Path d="M0 0 L-5.5 -34 Q0 -39 5.5 -34 Z" fill={colors.page} />
        <Path
          d="M0 0 L-4.8 -30 Q0 -34 4.8 -30 Z"
          fill={colors.outline}
          stroke={colors.brown}
          strokeWidth={0.7}
        />
      </G>
    );
  });
}

function Legs() {
  return (
    <Path
      d="M44 62 L42 76 M38 77 H47 M53 62 L54 76 M50 77 H59"
      stroke={colors.negative}
      strokeWidth={1.8}
      strokeLinecap="round"
    />
  );
}

function Male({ isJake }: { isJake: boolean }) {
  return (
    <>
      <TailFan isJake={isJake} />
      <Legs />
      <Path
        d={isJake ? 'M68 49 Q72 49 74 52' : 'M68 48 Q79 51 78 68'}
        fill="none"
        stroke={colors.hint}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
      <Ellipse
        cx={50}
        cy={49}
        rx={20}
        ry={isJake ? 15 : 17.5}
        fill={colors.brown}
        stroke={colors.page}
      />
      <Path d="M56 43 Q38 38 28 68 Q52 68 56 43 Z" fill={colors.divider} />
      <Path
        d="M33 64 L44 51 M38 63.5 L48 52 M43 62 L51 53"
        stroke={colors.accent}
        strokeDasharray="2 1.6"
        strokeWidth={1.3}
      />
      <Path d="M61 41 Q66 36 64 27 L71 27 Q73 37 69 44 Q64 46 61 41 Z" fill={colors.negative} />
      <Path d="M71 23 L78 26.5 L71 28 Z" fill={colors.caution} />
      <Circle cx={68} cy={25} r={4.6} fill={isJake ? colors.negative : colors.water} />
      {!isJake && (
        <Path
          d="M71 22 Q75 24 74 33"
          fill="none"
          stroke={colors.negative}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
      <Circle cx={69} cy={24.4} r={1} fill={colors.page} />
    </>
  );
}

function Hen() {
  return (
    <>
      <Legs />
      <Path d="M34 44 L8 62 Q9 68 15 68 L40 59 Z" fill={colors.brown} />
      <Path d="M8 62 Q9 68 15 68 L18 67 Q12 66 11 60 Z" fill={colors.accent} />
      <Path
        d="M26 54 Q32 35 52 36 Q62 36 64 22 L69 23 Q71 36 68 48 Q63 65 45 64 Q32 63 26 54 Z"
        fill={colors.outline}
      />
      <Path d="M58 45 Q42 37 27 57 Q52 64 58 45 Z" fill={colors.brown} />
      <Path
        d="M33 56 L48 48 M39 57 L52 50"
        stroke={colors.accent}
        strokeDasharray="2 1.6"
        strokeWidth={1.3}
      />
      <Path d="M63.4 26 L65 17 L70 18 L69.5 27 Z" fill={colors.hint} />
      <Path d="M71 15 L78 18 L71 19.4 Z" fill={colors.caution} />
      <Circle cx={68.4} cy={17} r={4} fill={colors.hint} />
      <Circle cx={69.4} cy={16.4} r={1} fill={colors.page} />
    </>
  );
}

/** The field marks: a tom's even fan and long beard, a jake's stepped fan, a hen's plain build. */
export function TurkeyDrawing({ sexAge, width }: { sexAge: SexAge; width: number }) {
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 80) / 88} viewBox="0 0 88 80">
        {sexAge === 'female' ? <Hen /> : <Male isJake={sexAge === 'juvenile_male'} />}
      </Svg>
    </View>
  );
}
