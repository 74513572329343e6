import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type DimensionValue } from 'react-native';
import type { PhotoReference } from '../../services/field/science/observationRecord';
import { colors, radii } from '../../theme';
import { Icon } from '../common/Icon';
import { usePhotoUri } from './usePhotoUri';

interface PhotoThumbnailProps {
  photo: PhotoReference;
  index: number;
  width?: DimensionValue;
}

export function PhotoThumbnail({ photo, index, width = '100%' }: PhotoThumbnailProps) {
  const { t } = useTranslation();
  const { uri, isError } = usePhotoUri(photo, 'thumbnail');
  return (
    <View style={[styles.frame, { width }]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible
          aria-label={t('science.photos.label', { number: index + 1 })}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isError ? 'image-off-outline' : 'image-outline'} color="hint" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
});
