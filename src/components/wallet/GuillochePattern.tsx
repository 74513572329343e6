import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const SIZE = 360;
const LINE_SPACING = 9;
const HALF_WAVELENGTH = 45;

function buildWavePath(y: number, amplitude: number): string {
  const laterArcs = `t${HALF_WAVELENGTH} 0`.repeat(SIZE / HALF_WAVELENGTH - 1);
  return `M0 ${y}q${HALF_WAVELENGTH / 2} ${amplitude.toFixed(1)} ${HALF_WAVELENGTH} 0${laterArcs}`;
}

const wavesPath = Array.from({ length: SIZE / LINE_SPACING + 1 }, (_, index) => {
  const amplitude = 20 + 12 * Math.sin(index / 3);
  const y = index * LINE_SPACING;
  return buildWavePath(y, amplitude) + buildWavePath(y, -amplitude);
}).join('');

/** The fine interlaced lines of security paper. Fills its parent. */
export const GuillochePattern = memo(function GuillochePattern({ color }: { color: string }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d={wavesPath} fill="none" stroke={color} strokeWidth={0.5} opacity={0.16} />
      </Svg>
    </View>
  );
});
