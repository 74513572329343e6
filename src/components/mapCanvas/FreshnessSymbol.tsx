import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Freshness } from '../../../domain/places/placeQuery';
import { colors } from '../../theme';
import { Icon } from '../common/Icon';
import { freshnessColor, placeAppearance } from './placeAppearance';

interface FreshnessSymbolProps {
  freshness: Freshness;
  size?: number;
}

const LOWER_HALF_PATH = 'M17 0A17 17 0 0 1-17 0';
const ringPaths = { week: `${LOWER_HALF_PATH}A17 17 0 0 1 17 0`, month: LOWER_HALF_PATH };

/** A stocked-water pin as the map draws it: with a whole ring, half a ring or no ring. */
export function FreshnessSymbol({ freshness, size = 28 }: FreshnessSymbolProps) {
  const { icon, color } = placeAppearance.stocked_water;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg viewBox="-20 -20 40 40" width={size} height={size}>
        {freshness !== 'older' && (
          <Path
            d={ringPaths[freshness]}
            fill="none"
            stroke={freshnessColor}
            strokeWidth={4}
            strokeLinecap="round"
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
