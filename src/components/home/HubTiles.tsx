import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HomeStackParams, HubName } from '../../navigation/routes';
import { hubColors, radii, spacing } from '../../theme';
import { HubDrawing } from '../artwork/HubDrawing';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const tileRows: HubName[][] = [['fish', 'hunt'], ['explore', 'rideAndBoat'], ['science']];

function HubTile({ hub, isWide }: { hub: HubName; isWide: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<HomeStackParams>>();
  return (
    <Touchable
      onPress={() => navigation.navigate('Hub', { hub })}
      style={[styles.tile, isWide && styles.wideTile, { backgroundColor: hubColors[hub].ground }]}
    >
      <View style={styles.drawing}>
        <HubDrawing hub={hub} width={96} />
      </View>
      <Column fills={isWide}>
        <Text variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
          {t(`home.hubs.${hub}.title`)}
        </Text>
        <Text variant="caption" color="supporting" maxFontSizeMultiplier={1.6}>
          {t(`home.hubs.${hub}.summary`)}
        </Text>
      </Column>
    </Touchable>
  );
}

export function HubTiles() {
  const { t } = useTranslation();
  return (
    <Section title={t('home.hubsTitle')}>
      {tileRows.map(hubs => (
        <Row key={hubs.join()} gap={spacing.betweenCards} align="stretch">
          {hubs.map(hub => (
            <HubTile key={hub} hub={hub} isWide={hubs.length === 1} />
          ))}
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: 2,
    padding: spacing.cardPadding,
    paddingTop: 10,
    borderRadius: radii.panel,
  },
  wideTile: { flexDirection: 'row-reverse', alignItems: 'center', gap: 8, paddingBottom: 10 },
  drawing: { alignItems: 'flex-end' },
  title: { fontSize: 18, lineHeight: 24 },
});
