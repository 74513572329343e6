import { useTranslation } from 'react-i18next';
import { AttributeTag } from '../common/AttributeTag';
import type { BadgeProps } from '../common/Badge';
import { placeAppearance } from '../mapCanvas/placeAppearance';

export function SpecialLawTag(props: Pick<BadgeProps, 'maxFontSizeMultiplier'>) {
  const { t } = useTranslation();
  const { icon } = placeAppearance.special_law_water;
  return <AttributeTag {...props} tone="negative" icon={icon} label={t('map.specialLaw')} />;
}
