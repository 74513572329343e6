import { useTranslation } from 'react-i18next';
import type { Freshness } from '../../../domain/places/placeQuery';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { FreshnessSymbol } from './FreshnessSymbol';

const freshnessLevels: Freshness[] = ['week', 'month', 'older'];

/** The key to how stocked-water pins show the age of their latest stocking. */
export function FreshnessKey() {
  const { t } = useTranslation();
  return (
    <Row gap={12} wraps>
      {freshnessLevels.map(freshness => (
        <Row key={freshness} gap={4}>
          <FreshnessSymbol freshness={freshness} />
          <Text variant="badge" maxFontSizeMultiplier={1.2}>
            {t(`mapCanvas.key.${freshness}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
