import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { PhotoReference } from '../../services/field/science/observationRecord';
import { colors, radii } from '../../theme';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';
import { usePhotoUri } from './usePhotoUri';

interface PhotoSheetProps {
  photo: PhotoReference;
  index: number;
  onClose(): void;
}

function PhotoSheet({ photo, index, onClose }: PhotoSheetProps) {
  const { t } = useTranslation();
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const fullPhoto = usePhotoUri(photo, 'full');
  const uri = fullPhoto.data ?? thumbnail.data;
  const title = t('science.photos.label', { number: index + 1 });
  return (
    <Sheet isVisible title={title} onClose={onClose}>
      {uri ? (
        <Image source={{ uri }} aria-label={title} resizeMode="contain" style={styles.fullPhoto} />
      ) : null}
      {fullPhoto.isError && <Text variant="supporting">{t('science.photos.previewOnly')}</Text>}
    </Sheet>
  );
}

/** Thumbnails that open the whole photo. */
export function PhotoGallery({ photos }: { photos: PhotoReference[] }) {
  const { t } = useTranslation();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openPhoto = photos.find(({ id }) => id === openPhotoId);
  if (photos.length === 0) return null;
  return (
    <Row>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('science.photos.view', { number: index + 1 })}
          onPress={() => setOpenPhotoId(photo.id)}
          style={styles.thumbnail}
        >
          <PhotoThumbnail photo={photo} index={index} />
        </Touchable>
      ))}
      {openPhoto && (
        <PhotoSheet
          photo={openPhoto}
          index={photos.indexOf(openPhoto)}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '32%', flexShrink: 1 },
  fullPhoto: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
});
