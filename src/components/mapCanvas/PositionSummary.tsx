import { useTranslation } from 'react-i18next';
import { formatPosition } from '../../../domain/format/formatNumber';
import { getDistanceKm } from '../../../domain/geo/distance';
import type { Position } from '../../../domain/geo/position';
import { towns } from '../../../region/towns';
import { Column } from '../common/Column';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

function findNearestTown(position: Position) {
  return towns.reduce((a, b) => (getDistanceKm(position, a) <= getDistanceKm(position, b) ? a : b));
}

export function PositionSummary({ position }: { position: Position | null }) {
  const { t } = useTranslation();
  return (
    <Row gap={12}>
      <IconDisc icon={position ? 'map-marker' : 'gesture-swipe'} />
      <Column gap={0} fills aria-live="polite">
        <Text variant="cardTitle">
          {position
            ? t('mapCanvas.picker.nearTown', { town: findNearestTown(position).name })
            : t('mapCanvas.picker.noPosition')}
        </Text>
        <Text variant="supporting">
          {position ? formatPosition(position) : t('mapCanvas.picker.instructions')}
        </Text>
      </Column>
    </Row>
  );
}
