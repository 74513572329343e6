import type { PlaceType } from '../../../domain/places/place';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { PlaceDisc } from '../map/PlaceDisc';

/** Leaves most of the screen to the map at the largest text size. */
const MAX_FONT_SCALE = 1.4;

export function MapCaption({
  type,
  title,
  hint,
}: {
  type: PlaceType;
  title: string;
  hint: string;
}) {
  return (
    <Row gap={12}>
      <PlaceDisc type={type} />
      <Column gap={0} fills>
        <Text variant="cardTitle" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {hint}
        </Text>
      </Column>
    </Row>
  );
}
