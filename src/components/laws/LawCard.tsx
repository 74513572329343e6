import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LawMatch } from '../../../domain/laws/createLawSearch';
import { createSnippet } from '../../../domain/laws/highlights';
import { isSpecialLaw } from '../../../domain/laws/lawSection';
import { joinFacts } from '../../i18n/describePlace';
import { colors, spacing } from '../../theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Highlights } from './Highlights';
import { LawBadges } from './LawBadges';

const MAX_PLACE_NAME_COUNT = 2;

interface LawCardProps extends LawMatch {
  prefixes: string[];
}

export function LawCard({ section, places, prefixes }: LawCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: sectionId, title, body, placeIds } = section;

  function describePlaces(): string {
    if (places.length === 0) return t('laws.placeCount', { count: placeIds.length });
    const names = places
      .slice(0, MAX_PLACE_NAME_COUNT)
      .map(({ name, town }) => (town ? t('laws.placeWithTown', { name, town }) : name));
    const otherCount = placeIds.length - names.length;
    return joinFacts([...names, otherCount > 0 && t('laws.morePlaces', { count: otherCount })]);
  }

  return (
    <Card edge="positive" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('LawSection', { sectionId, prefixes })}
        style={styles.summary}
      >
        <Row align="flex-start">
          <Text variant="cardTitle" style={styles.title}>
            <Highlights text={title} prefixes={prefixes} />
          </Text>
          <Icon name="chevron-right" color="hint" />
        </Row>
        <Text variant="supporting">
          <Highlights text={createSnippet(body, prefixes)} prefixes={prefixes} />
        </Text>
        <LawBadges section={section} />
      </Touchable>
      {isSpecialLaw(section) && (
        <Row wraps style={styles.footer}>
          <Text variant="caption" style={styles.places}>
            <Highlights text={describePlaces()} prefixes={places.length > 0 ? prefixes : []} />
          </Text>
          <Button
            label={t('laws.showOnMap')}
            aria-label={t('laws.showSectionOnMap', { title })}
            icon="map-marker-radius-outline"
            variant="link"
            size="small"
            onPress={() => navigation.navigate('LawMap', { sectionId })}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: 8, padding: spacing.cardPadding },
  title: { flex: 1 },
  footer: {
    rowGap: 0,
    paddingHorizontal: spacing.cardPadding,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  places: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: 8 },
});
