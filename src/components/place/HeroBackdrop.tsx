import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { placeProfiles } from '../../../domain/placeDetail/placeProfiles';
import type { PlaceType } from '../../../domain/places/place';
import { applyOpacity, colors, placeColors } from '../../theme';

export const BACKDROP_EDGE_HEIGHT = 40;

/** `paths` run from back to front. */
const waves = {
  color: placeColors.stocked_water,
  paths: [
    'M0 22C60 34 110 20 170 20S260 2 320 4 380 10 400 4V40H0Z',
    'M0 30C50 18 100 32 160 30S270 12 330 18 385 22 400 16V40H0Z',
    'M0 34C70 26 120 40 200 36S330 24 400 32V41H0Z',
  ],
} as const;
const ridges = {
  color: placeColors.wma,
  paths: [
    'M0 28 46 20 92 28 150 18 204 24 268 4 300 14 338 0 400 18V40H0Z',
    'M0 26 60 33 124 24 190 32 244 20 296 28 356 14 400 22V40H0Z',
    'M0 36 70 33 140 38 220 33 300 37 360 31 400 34V41H0Z',
  ],
} as const;

/** A tint that meets the page in waves, or in ridges for hunting. */
export function HeroBackdrop({ type }: { type: PlaceType }) {
  const { color, paths } = placeProfiles[type].activity === 'hunt' ? ridges : waves;
  const [back, middle, front] = paths;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: applyOpacity(color, 0.2) }]}
    >
      <Svg
        width="100%"
        height={BACKDROP_EDGE_HEIGHT}
        viewBox="0 0 400 40"
        preserveAspectRatio="none"
        style={styles.edge}
      >
        <Path d={back} fill={color} opacity={0.3} />
        <Path d={middle} fill={color} opacity={0.45} />
        <Path d={front} fill={colors.page} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tint: { justifyContent: 'flex-end' },
  // Covers the seam that rounding leaves at fractional pixel densities.
  edge: { marginBottom: -1 },
});
