import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LawSection } from '../../../domain/laws/lawSection';
import { placeProfiles } from '../../../domain/placeDetail/placeProfiles';
import type { Place } from '../../../domain/places/place';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { GeneralLawLink } from '../laws/GeneralLawLink';
import { LawBadges } from '../laws/LawBadges';
import { LawText } from '../laws/LawText';
import type { LawStatus } from './usePlaceDetail';

function SpecialLawCard({ section }: { section: LawSection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card edge="negative">
      <LawBadges section={section} />
      <Text variant="heading" role="heading">
        {section.title}
      </Text>
      <LawText body={section.body} />
      <Button
        role="link"
        label={t('placeDetail.laws.readSection')}
        aria-label={t('placeDetail.laws.readNamedSection', { title: section.title })}
        icon="book-open-page-variant-outline"
        variant="link"
        size="small"
        onPress={() => navigation.navigate('LawSection', { sectionId: section.id })}
        style={styles.link}
      />
    </Card>
  );
}

interface PlaceLawsProps {
  place: Place;
  specialLaws: LawSection[];
  lawStatus: LawStatus;
}

/** Every special law in full, then the general law, which applies everywhere. */
export function PlaceLaws({ place, specialLaws, lawStatus }: PlaceLawsProps) {
  const { t } = useTranslation();
  const { activity, category } = placeProfiles[place.type];
  const isTextMissing = place.type === 'special_law_water' && specialLaws.length === 0;

  function describeGeneralLaw(): string {
    if (specialLaws.length > 0 || isTextMissing) return t('laws.generalAlsoApplies');
    // A launch has no special law of its own, but its water may.
    if (category === 'business' || place.type === 'water_access') {
      return t('placeDetail.laws.statewideRules');
    }
    return t(`placeDetail.laws.noneListed.${lawStatus}`);
  }

  return (
    <Column gap={spacing.betweenCards}>
      {specialLaws.map(section => (
        <SpecialLawCard key={section.id} section={section} />
      ))}
      {isTextMissing && (
        <Notice
          tone="negative"
          icon="scale-balance"
          title={t('placeDetail.laws.textMissingTitle')}
          message={t('placeDetail.laws.textMissingMessage')}
        />
      )}
      <GeneralLawLink activity={activity} description={describeGeneralLaw()} />
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginTop: -4, marginBottom: -10 },
});
