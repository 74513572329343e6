import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PHOTO_COUNT } from '../../../domain/science/observation';
import { useServices } from '../../hooks/useServices';
import type { LocalPhoto } from '../../services/field/outbox/outboxItem';
import type { ObservationDraft } from '../../services/field/science/observationDraft';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { PhotoThumbnail } from './PhotoThumbnail';

/** Lets the form hold back its submit button while a photo is being added or removed. */
export const photoMutationKey = ['draftPhotos'];

const sources = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-multiple-outline' },
] as const;

export function PhotoField({ draft: { id, photos } }: { draft: ObservationDraft }) {
  const { t } = useTranslation();
  const { observing } = useServices().field;
  const addition = useMutation({
    mutationKey: photoMutationKey,
    mutationFn: (source: 'camera' | 'library') => observing.addPhotos(id, source),
  });
  const removal = useMutation({
    mutationKey: photoMutationKey,
    mutationFn: (photo: LocalPhoto) => observing.removePhoto(id, photo),
  });
  return (
    <Field
      label={t('science.fields.photoIds')}
      isOptional
      hint={t('science.photos.hint', { count: photos.length, maxCount: MAX_PHOTO_COUNT })}
      error={addition.isError ? t('science.photos.pickFailed') : undefined}
    >
      {photos.length > 0 && (
        <Row>
          {photos.map((photo, index) => (
            <View key={photo.id} style={styles.photo}>
              <PhotoThumbnail photo={photo} index={index} />
              <IconButton
                icon="close"
                label={t('science.photos.remove', { number: index + 1 })}
                isFloating
                onPress={() => removal.mutate(photo)}
                style={styles.removeButton}
              />
            </View>
          ))}
        </Row>
      )}
      {photos.length < MAX_PHOTO_COUNT && (
        <Row wraps>
          {sources.map(({ source, icon }) => (
            <Button
              key={source}
              label={t(`science.photos.${source}`)}
              icon={icon}
              variant="secondary"
              size="small"
              disabled={addition.isPending}
              isBusy={addition.isPending && addition.variables === source}
              onPress={() => addition.mutate(source)}
              style={styles.sourceButton}
            />
          ))}
        </Row>
      )}
      <ErrorNotice error={removal.error} />
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: { width: '32%', flexShrink: 1 },
  removeButton: { position: 'absolute', top: 2, right: 2 },
  sourceButton: { flexGrow: 1, minHeight: 50, paddingHorizontal: 8 },
});
