import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Freshness } from '../../../map/protocol';
import { colors } from '../../theme';
import { Icon } from '../common/Icon';
import { placeAppearance } from './placeAppearance';

interface FreshnessSymbolProps {
  freshness: Freshness;
  size?: number;
}

/** A stocked-water pin as the map draws it: a solid ring, a dashed ring or no ring. */
export function FreshnessSymbol({ freshness, size = 28 }: FreshnessSymbolProps) {
  const { icon, color } = placeAppearance.stocked_water;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg viewBox="-20 -20 40 40" width={size} height={size}>
        {freshness !== 'older' && (
          <Circle
            r={17}
            fill="none"
            stroke={colors.caution}
            strokeWidth={4}
            strokeDasharray={freshness === 'month' ? [8.35, 5] : undefined}
          />
        )}
        <Circle r={13} fill={color} stroke={colors.white} strokeWidth={2} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon name={icon} size={size * 0.45} color="white" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});
