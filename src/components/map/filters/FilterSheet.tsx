import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { Sheet, type SheetProps } from '../../common/Sheet';

export interface FilterSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  /** How many places the current choices list. */
  matchCount: number;
}

/** Choices apply at once; the button counts their result and closes the sheet. */
export function FilterSheet({ matchCount, ...sheetProps }: FilterSheetProps & SheetProps) {
  const { t } = useTranslation();
  const label =
    matchCount > 0 ? t('map.filters.showResults', { count: matchCount }) : t('common.done');
  return <Sheet {...sheetProps} footer={<Button label={label} onPress={sheetProps.onClose} />} />;
}
