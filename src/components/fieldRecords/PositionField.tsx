import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useExternalActions } from '../../hooks/useExternalActions';
import { describePosition } from '../../i18n/describePosition';
import type { Draft, DraftPosition } from '../../services/field/drafts/draft';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Field } from '../common/Field';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { PositionPicker } from '../mapCanvas/PositionPicker';
import type { DraftEditor } from './useDraft';
import { usePositionCapture } from './usePositionCapture';

interface PositionFieldProps {
  editor: DraftEditor<Draft>;
  error: string | undefined;
}

function ChosenPosition({ position }: { position: DraftPosition }) {
  const { t } = useTranslation();
  const description = useMemo(() => describePosition(position), [position]);
  const { accuracyMeters } = position;
  return (
    <Row gap={12}>
      <IconDisc icon={accuracyMeters === null ? 'map-marker' : 'crosshairs-gps'} color="positive" />
      <Column gap={0} fills>
        <Text variant="cardTitle">{description}</Text>
        <Text variant="supporting">
          {accuracyMeters === null
            ? t('outbox.position.pinned')
            : t('outbox.position.accuracy', { meters: Math.ceil(accuracyMeters) })}
        </Text>
      </Column>
    </Row>
  );
}

function MissingPosition({ isLocating }: { isLocating: boolean }) {
  const { t } = useTranslation();
  return (
    <Row gap={12}>
      <IconDisc icon={isLocating ? 'crosshairs' : 'map-marker-question-outline'} />
      <Column fills>
        <Text variant="cardTitle">
          {t(isLocating ? 'outbox.position.locating' : 'outbox.position.none')}
        </Text>
      </Column>
    </Row>
  );
}

export function PositionField({ editor, error }: PositionFieldProps) {
  const { t } = useTranslation();
  const { openSettings } = useExternalActions();
  const { isLocating, problem, requestGpsPosition, dropPin } = usePositionCapture(editor);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { position } = editor.draft;
  return (
    <Field label={t('outbox.position.label')} error={error}>
      <Card style={styles.card}>
        <Column gap={8} aria-live="polite">
          {position ? (
            <ChosenPosition position={position} />
          ) : (
            <MissingPosition isLocating={isLocating} />
          )}
          {problem && (
            <Text variant="supporting" color="caution">
              {t(`outbox.position.problems.${problem}`)}
            </Text>
          )}
        </Column>
        <Row wraps>
          <Button
            label={t('outbox.position.useGps')}
            icon="crosshairs-gps"
            variant="secondary"
            size="large"
            isBusy={isLocating}
            onPress={requestGpsPosition}
            style={styles.button}
          />
          <Button
            label={t('outbox.position.dropPin')}
            icon="map-marker-plus-outline"
            variant={problem ? 'primary' : 'secondary'}
            size="large"
            onPress={() => setIsPickerVisible(true)}
            style={styles.button}
          />
        </Row>
        {problem === 'blocked' && (
          <Button
            label={t('outbox.position.openSettings')}
            variant="link"
            size="large"
            onPress={openSettings}
          />
        )}
      </Card>
      {isPickerVisible && (
        <PositionPicker
          title={t('outbox.position.dropPin')}
          initialPosition={position}
          onConfirm={pinPosition => {
            setIsPickerVisible(false);
            dropPin(pinPosition);
          }}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
