import { useTranslation } from 'react-i18next';
import { AttributeTag } from '../common/AttributeTag';
import { placeAppearance } from '../mapCanvas/placeAppearance';
import { COMPACT_FONT_SCALE } from './compactFontScale';

export function SpecialLawTag() {
  const { t } = useTranslation();
  return (
    <AttributeTag
      tone="negative"
      icon={placeAppearance.special_law_water.icon}
      label={t('map.specialLaw')}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    />
  );
}
