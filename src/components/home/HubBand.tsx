import { StyleSheet, View } from 'react-native';
import type { HubName } from '../../navigation/routes';
import { hubColors, sizes, spacing } from '../../theme';
import { HubDrawing } from '../artwork/HubDrawing';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { HubFigure } from './HubFigure';

export function HubBand({ hub }: { hub: HubName }) {
  return (
    <View style={[styles.band, { backgroundColor: hubColors[hub].ground }]}>
      <Row style={styles.content}>
        <Column fills>
          <HubFigure hub={hub} />
        </Column>
        <HubDrawing hub={hub} width={136} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { alignItems: 'center' },
  content: { width: '100%', maxWidth: sizes.maxContentWidth, padding: spacing.gutter },
});
