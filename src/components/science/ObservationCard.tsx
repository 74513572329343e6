import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../domain/format/formatDate';
import type { Project } from '../../../domain/science/project';
import { region } from '../../../region/region';
import { describePosition } from '../../i18n/describePosition';
import type { ObservationRecord } from '../../services/field/science/observationRecord';
import { hubColors } from '../../theme';
import { Column } from '../common/Column';
import { RecordCard } from '../common/RecordCard';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { getProjectIcon } from './getProjectIcon';
import { getSyncBadge } from './getSyncBadge';
import { PhotoThumbnail } from './PhotoThumbnail';
import { RetryButton } from './RetryButton';

interface ObservationCardProps {
  observation: ObservationRecord;
  project: Project | undefined;
}

export function ObservationCard({ observation, project }: ObservationCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, taxonName, observedAt, count, lat, lng, photos, syncState, reason } = observation;
  const positionDescription = useMemo(() => describePosition({ lat, lng }), [lat, lng]);
  return (
    <Column gap={4}>
      <RecordCard
        icon={project ? getProjectIcon(project) : 'binoculars'}
        iconFill={hubColors.science.ground}
        title={taxonName}
        subtitle={formatDateTime(observedAt, region.timeZone)}
        facts={[t('science.observations.seenCount', { count }), positionDescription]}
        status={getSyncBadge(syncState)}
        onPress={() => navigation.navigate('ObservationDetail', { observationId: id })}
      >
        {(syncState === 'failed' || syncState === 'rejected') && (
          <Text variant="supporting" color="negative">
            {reason}
          </Text>
        )}
        {photos.length > 0 && (
          <Row>
            {photos.map((photo, index) => (
              <PhotoThumbnail key={photo.id} photo={photo} index={index} width={72} />
            ))}
          </Row>
        )}
      </RecordCard>
      {syncState === 'failed' && (
        <RetryButton observation={observation} variant="secondary" size="small" />
      )}
    </Column>
  );
}
