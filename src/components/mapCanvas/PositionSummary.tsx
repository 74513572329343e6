import { useTranslation } from 'react-i18next';
import { formatPosition } from '../../../domain/format/formatNumber';
import { isInsideBoundary } from '../../../domain/geo/boundary';
import type { Position } from '../../../domain/geo/position';
import { stateBoundary } from '../../../region/boundary';
import { region } from '../../../region/region';
import { describePosition } from '../../i18n/describePosition';
import { Column } from '../common/Column';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

/** Larger text would leave no room for the map. */
const MAX_FONT_SCALE = 1.5;

export function PositionSummary({ position }: { position: Position | null }) {
  const { t } = useTranslation();
  const isOutside = position !== null && !isInsideBoundary(position, stateBoundary);

  function getTitle(): string {
    if (!position) return t('mapCanvas.picker.noPosition');
    if (isOutside) return t('mapCanvas.picker.outsideRegion', { region: region.name });
    return describePosition(position);
  }

  const title = getTitle();
  const detail = position ? formatPosition(position) : t('mapCanvas.picker.instructions');
  return (
    <Row gap={12}>
      <IconDisc
        icon={position ? 'map-marker' : 'gesture-swipe'}
        color={isOutside ? 'caution' : 'heading'}
      />
      <Column gap={0} fills aria-live="polite">
        <Text
          variant="cardTitle"
          color={isOutside ? 'caution' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {detail !== title && (
          <Text variant="supporting" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}
