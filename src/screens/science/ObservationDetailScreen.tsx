import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/common/Column';
import { EmptyState } from '../../components/common/EmptyState';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { PositionMap } from '../../components/fieldRecords/PositionMap';
import { DeleteItemButton } from '../../components/outbox/DeleteItemButton';
import { useSendAction } from '../../components/outbox/useSendAction';
import { getSyncBadge } from '../../components/science/getSyncBadge';
import { ObservationFacts } from '../../components/science/ObservationFacts';
import { PhotoGallery } from '../../components/science/PhotoGallery';
import { RetryButton } from '../../components/science/RetryButton';
import { SyncNotice } from '../../components/science/SyncNotice';
import { useObservations } from '../../hooks/useObservations';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function ObservationDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ObservationDetail'>) {
  const { t } = useTranslation();
  const { observing } = useServices().field;
  const sendAction = useSendAction();
  const { observationId } = route.params;
  const observation = useObservations().observations.find(({ id }) => id === observationId);
  if (!observation) {
    return (
      <Screen title={t('science.detail.title')}>
        <EmptyState icon="binoculars" title={t('science.detail.missing')} />
      </Screen>
    );
  }

  const { projectId, taxonName, scientificName, notes, photos, syncState, reason } = observation;
  const openCorrection = () =>
    navigation.replace('ObservationForm', { projectId, correctedId: observationId });
  const footers = {
    queued: <Button {...sendAction} />,
    sending: <Button {...sendAction} isBusy />,
    sent: null,
    failed: <RetryButton observation={observation} />,
    rejected: <Button label={t('outbox.correct')} onPress={openCorrection} />,
  };
  return (
    <Screen title={t('science.detail.title')} footer={footers[syncState]}>
      <Column gap={4}>
        <Row aria-live="polite">
          <Badge {...getSyncBadge(syncState)} />
        </Row>
        <Text variant="title" role="heading">
          {taxonName}
        </Text>
        {scientificName !== taxonName && <Text color="supporting">{scientificName}</Text>}
      </Column>
      <SyncNotice syncState={syncState} reason={reason} />
      <PhotoGallery photos={photos} />
      {notes ? (
        <Card edge="brown">
          <Text variant="label">{t('science.fields.notes')}</Text>
          <Text selectable>{notes}</Text>
        </Card>
      ) : null}
      <ObservationFacts observation={observation} />
      <PositionMap position={observation} />
      {(syncState === 'failed' || syncState === 'rejected') && (
        <DeleteItemButton
          feature="science"
          deleteItem={() => observing.deleteUnsentObservation(observationId)}
        />
      )}
    </Screen>
  );
}
