import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { FeaturedProjects } from '../../components/home/FeaturedProjects';
import { HubBand } from '../../components/home/HubBand';
import type { HomeStackParams } from '../../navigation/routes';
import { hubColors } from '../../theme';
import { hubLinks, type HubNavigation } from './hubLinks';
import { hubSections } from './hubSections';

export function HubScreen({ route }: NativeStackScreenProps<HomeStackParams, 'Hub'>) {
  const { t } = useTranslation();
  const navigation = useNavigation<HubNavigation>();
  const { hub } = route.params;
  return (
    <Screen title={t(`home.hubs.${hub}.title`)} banner={<HubBand hub={hub} />}>
      {hubSections[hub].map(({ name, linkNames }) => (
        <Section key={name} title={t(`home.sections.${name}`)}>
          <RowGroup>
            {linkNames.map(linkName => (
              <ListRow
                key={linkName}
                icon={hubLinks[linkName].icon}
                iconFill={hubColors[hub].ground}
                label={t(`home.links.${linkName}.label`)}
                description={t(`home.links.${linkName}.description`)}
                onPress={() => hubLinks[linkName].open(navigation)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {hub === 'science' && <FeaturedProjects />}
    </Screen>
  );
}
