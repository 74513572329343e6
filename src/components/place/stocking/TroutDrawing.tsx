import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../../theme';

const FINS_PATH =
  'M38 12Q44 2 50 3L55 13ZM68 16Q73 11 75 17ZM80 21Q90 14 98 11Q93 23 98 35Q89 32 80 26ZM44 33 51 41 54 33ZM64 30 72 38 74 27Z';
const BODY_PATH = 'M2 23C12 12 34 8 52 11S74 19 84 20V27C72 28 62 35 42 35S10 31 2 23Z';
const BELLY_PATH = 'M12 29C34 31 60 29 84 25V27C72 28 62 35 42 35 30 35 19 33 12 29Z';
const GILL_AND_MOUTH_PATH = 'M20 16Q26 23 20 30M2 23 11 25';
const SPOT_COUNT = 8;

export function TroutDrawing() {
  return (
    <Svg aria-hidden width={84} height={37} viewBox="0 0 100 44">
      <Path d={FINS_PATH} fill={colors.outline} />
      <Path d={BODY_PATH} fill={colors.positive} />
      <Path d={BELLY_PATH} fill={colors.caution} />
      <Path d={GILL_AND_MOUTH_PATH} fill="none" stroke={colors.deepGreen} strokeLinecap="round" />
      <Circle cx={12} cy={20} r={1.7} fill={colors.deepGreen} />
      {Array.from({ length: SPOT_COUNT }, (_, index) => (
        <Circle
          key={index}
          cx={31 + index * 5.5}
          cy={index % 2 === 0 ? 17.5 : 23}
          r={1.4}
          fill={colors.action}
        />
      ))}
    </Svg>
  );
}
