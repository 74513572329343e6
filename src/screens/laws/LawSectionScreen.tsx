import { useTranslation } from 'react-i18next';
import { isSpecialLaw } from '../../../domain/laws/lawSection';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListScreen } from '../../components/common/ListScreen';
import { Notice } from '../../components/common/Notice';
import { ResourcePlaceholder } from '../../components/common/ResourcePlaceholder';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { GeneralLawLink } from '../../components/laws/GeneralLawLink';
import { LawBadges } from '../../components/laws/LawBadges';
import { LawText } from '../../components/laws/LawText';
import { MissingLawSection } from '../../components/laws/MissingLawSection';
import { useLawSection } from '../../components/laws/useLawSection';
import { PlaceRow } from '../../components/map/PlaceRow';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function LawSectionScreen({ route, navigation }: RootScreenProps<'LawSection'>) {
  const { t } = useTranslation();
  const { sectionId, prefixes } = route.params;
  const { laws, section, places, matches } = useLawSection(sectionId);
  if (!section) return <MissingLawSection state={laws} />;

  const isSpecial = isSpecialLaw(section);
  const mapButton = (
    <Button
      label={t('laws.showOnMap')}
      icon="map-marker-radius-outline"
      onPress={() => navigation.navigate('LawMap', { sectionId })}
    />
  );
  return (
    <ListScreen
      title={t('laws.sectionTitle')}
      state={laws}
      items={matches}
      getKey={match => match.place.id}
      renderItem={match =>
        match === matches[0] ? (
          <Section title={t('laws.placeCount', { count: matches.length })}>
            <PlaceRow match={match} />
          </Section>
        ) : (
          <PlaceRow match={match} />
        )
      }
      emptyState={<>{isSpecial && <ResourcePlaceholder state={places} />}</>}
      footer={isSpecial && mapButton}
    >
      <LawBadges section={section} />
      <Text variant="title" role="heading">
        {section.title}
      </Text>
      <Card edge={isSpecial ? 'negative' : 'positive'}>
        <LawText body={section.body} prefixes={prefixes} />
      </Card>
      {isSpecial ? (
        <GeneralLawLink activity={section.activity} description={t('laws.generalAlsoApplies')} />
      ) : (
        <Notice message={t('laws.specialMayDiffer')} />
      )}
    </ListScreen>
  );
}
