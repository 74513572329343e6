import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../common/IconButton';

const buttons = [
  { method: 'zoomIn', icon: 'plus' },
  { method: 'zoomOut', icon: 'minus' },
] as const;

interface ZoomButtonsProps {
  /** `method` names the `MapCanvasHandle` method to call. */
  onZoom(method: 'zoomIn' | 'zoomOut'): void;
  buttonStyle?: StyleProp<ViewStyle>;
}

export function ZoomButtons({ onZoom, buttonStyle }: ZoomButtonsProps) {
  const { t } = useTranslation();
  return buttons.map(({ method, icon }) => (
    <IconButton
      key={method}
      icon={icon}
      label={t(`mapCanvas.${method}`)}
      isFloating
      onPress={() => onZoom(method)}
      style={buttonStyle}
    />
  ));
}
