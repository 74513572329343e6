import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HubName } from '../../navigation/routes';
import { hubColors, sizes, spacing } from '../../theme';
import { HubDrawing } from '../artwork/HubDrawing';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

export function HubBand({ hub }: { hub: HubName }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.band, { backgroundColor: hubColors[hub].ground }]}>
      <Row style={styles.content}>
        <Column fills>
          <Text variant="heading">{t(`home.hubs.${hub}.summary`)}</Text>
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
