import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { colors } from '../../theme';

/** A pin whose tip is at the center of its parent. */
export function CenterPin() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg viewBox="-20 -50 40 100" width={40} height={100}>
        <Ellipse rx={8} ry={3} fill={colors.black} opacity={0.25} />
        <Path
          d="M0 0C-4-11-16-19-16-31a16 16 0 0 1 32 0C16-19 4-11 0 0Z"
          fill={colors.destructive}
          stroke={colors.white}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cy={-31} r={5.5} fill={colors.white} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
