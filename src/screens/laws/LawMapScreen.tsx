import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { MissingLawSection } from '../../components/laws/MissingLawSection';
import { useLawSection } from '../../components/laws/useLawSection';
import { FramedPlacesMap } from '../../components/place/FramedPlacesMap';
import { MapCaption } from '../../components/place/MapCaption';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function LawMapScreen({ route }: RootScreenProps<'LawMap'>) {
  const { t } = useTranslation();
  const { section, places, matches } = useLawSection(route.params.sectionId);
  if (!section || !places.data) return <MissingLawSection state={places} />;
  return (
    <ScreenFrame
      title={t('laws.placeCount', { count: matches.length })}
      footer={
        <MapCaption type="special_law_water" title={section.title} hint={t('laws.mapHint')} />
      }
    >
      <FramedPlacesMap name={section.title} matches={matches} />
    </ScreenFrame>
  );
}
