import { StyleSheet, View } from 'react-native';
import { placeTypes, type PlaceType } from '../../../../domain/places/place';
import { colors, radii } from '../../../theme';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Row';
import { PlaceDisc } from '../PlaceDisc';

/** The discs of the layers that are on, overlapping slightly. */
export function LayerSwatches({ layers }: { layers: PlaceType[] }) {
  if (layers.length === 0) return <Icon name="layers-off-outline" size={16} color="supporting" />;
  return (
    <Row gap={0}>
      {placeTypes
        .filter(type => layers.includes(type))
        .map(type => (
          <View key={type} style={styles.swatch}>
            <PlaceDisc type={type} size={22} />
          </View>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { marginLeft: -6, borderRadius: radii.pill, borderWidth: 1, borderColor: colors.card },
});
