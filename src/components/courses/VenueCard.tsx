import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Course } from '../../../domain/courses/course';
import { getDistanceKm } from '../../../domain/geo/distance';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useOrigin } from '../../hooks/useOrigin';
import { describeDistance, joinFacts } from '../../i18n/describePlace';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

export function VenueCard({ course }: { course: Course }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { origin } = useOrigin();
  const { openDirections } = useExternalActions();
  const { venueName, venueTown, placeId, lat, lng } = course;
  const distance = origin && describeDistance(getDistanceKm(origin, course));
  return (
    <Card>
      <Row gap={12}>
        <IconDisc icon="map-marker-outline" />
        <Column gap={0} fills>
          <Text variant="cardTitle">{venueName}</Text>
          <Text variant="supporting">{joinFacts([venueTown, distance])}</Text>
        </Column>
      </Row>
      <Button
        label={t('common.directions')}
        icon="directions"
        variant="secondary"
        size="small"
        onPress={() => openDirections({ name: venueName, lat, lng })}
      />
      {placeId !== null && (
        <Button
          label={t('courses.detail.viewPlace')}
          variant="link"
          size="small"
          onPress={() => navigation.navigate('PlaceDetail', { placeId })}
        />
      )}
    </Card>
  );
}
