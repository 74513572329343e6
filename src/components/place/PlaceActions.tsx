import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LawSection } from '../../../domain/laws/lawSection';
import type { Destination } from '../../../domain/placeDetail/getDestination';
import { placeProfiles } from '../../../domain/placeDetail/placeProfiles';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { useExternalActions } from '../../hooks/useExternalActions';
import { Row } from '../common/Row';
import { SaveWaterTile } from '../savedWaters/SaveWaterTile';
import { ActionTile } from './ActionTile';
import { buildShareMessage } from './describePlaceDetail';

interface PlaceActionsProps {
  match: PlaceMatch;
  destination: Destination;
  specialLaws: LawSection[];
}

export function PlaceActions({ match, destination, specialLaws }: PlaceActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDirections, dialPhone, shareText } = useExternalActions();
  const { place } = match;
  const { phone } = place;
  const isWater = placeProfiles[place.type].category === 'water';
  return (
    <Row gap={6} align="stretch" wraps>
      <ActionTile
        label={t('common.directions')}
        icon="directions"
        variant="primary"
        onPress={() => openDirections(destination)}
      />
      {isWater && <SaveWaterTile place={place} />}
      {!isWater && phone ? (
        <ActionTile
          label={t('placeDetail.actions.call')}
          icon="phone-outline"
          onPress={() => dialPhone(phone)}
        />
      ) : null}
      <ActionTile
        label={t('placeDetail.actions.map')}
        aria-label={t('laws.showOnMap')}
        icon="map-outline"
        onPress={() => navigation.navigate('PlaceMap', { placeId: place.id })}
      />
      <ActionTile
        label={t('common.share')}
        icon="share-variant-outline"
        onPress={() =>
          shareText({ title: place.name, message: buildShareMessage(match, specialLaws) })
        }
      />
    </Row>
  );
}
