import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { region } from '../../../region/region';
import { sizes, spacing } from '../../theme';
import { Landscape } from '../artwork/Landscape';
import { FlagStripe } from '../common/FlagStripe';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

export function HomeHero() {
  const { t } = useTranslation();
  return (
    <View style={styles.hero}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Landscape />
      </View>
      <View style={styles.titles}>
        <Row isSpread>
          <Text variant="hero" role="heading">
            {t('common.appName')}
          </Text>
          <FlagStripe />
        </Row>
        <Text variant="label" color="accent" maxFontSizeMultiplier={1.2}>
          {t('home.tagline', { regionName: region.name })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The content below overlaps the lake, which fades into the page.
  hero: { alignItems: 'center', height: 200, marginBottom: -28 },
  titles: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.gutter,
    paddingTop: 14,
  },
});
