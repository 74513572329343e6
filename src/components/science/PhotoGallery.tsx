import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { PhotoReference } from '../../services/field/science/observationRecord';
import { colors, radii } from '../../theme';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';
import { usePhotoUri } from './usePhotoUri';

/** Shows the thumbnail until the whole photo has loaded. */
function FullPhoto({ photo, index }: { photo: PhotoReference; index: number }) {
  const { t } = useTranslation();
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const fullPhoto = usePhotoUri(photo, 'full');
  const uri = fullPhoto.uri ?? thumbnail.uri;
  const label = t('science.photos.label', { number: index + 1 });
  return (
    <>
      <View style={styles.frame}>
        {uri ? (
          <Image
            source={{ uri }}
            accessible
            aria-label={label}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      {fullPhoto.isError && <Text variant="caption">{t('science.photos.previewOnly')}</Text>}
    </>
  );
}

export function PhotoGallery({ photos }: { photos: PhotoReference[] }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedPhoto = photos[selectedIndex];
  if (!selectedPhoto) return null;
  return (
    <Column gap={8}>
      <FullPhoto key={selectedPhoto.id} photo={selectedPhoto} index={selectedIndex} />
      {photos.length > 1 && (
        <Row gap={4} role="radiogroup" aria-label={t('science.fields.photoIds')}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              role="radio"
              aria-checked={index === selectedIndex}
              aria-label={t('science.photos.label', { number: index + 1 })}
              onPress={() => setSelectedIndex(index)}
              style={[styles.thumbnail, index === selectedIndex && styles.selectedThumbnail]}
            >
              <PhotoThumbnail photo={photo} index={index} width={60} />
            </Touchable>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  thumbnail: { padding: 3, borderRadius: radii.card },
  selectedThumbnail: { backgroundColor: colors.accent },
});
