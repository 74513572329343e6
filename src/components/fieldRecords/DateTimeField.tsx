import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toLocalDateTime, toTimestamp, type Timestamp } from '../../../domain/dates/timestamp';
import { formatDate, formatTime } from '../../../domain/format/formatDate';
import { region } from '../../../region/region';
import { useServices } from '../../hooks/useServices';
import { Column } from '../common/Column';
import { Notice } from '../common/Notice';
import { PickerField } from '../common/PickerField';
import { Row } from '../common/Row';

type PickerMode = 'date' | 'time';

interface DateTimeFieldProps {
  value: Timestamp;
  error: string | undefined;
  onChange(value: Timestamp): void;
}

/** An instant, shown and picked in the region's time zone, whatever the phone's. */
export function DateTimeField({ value, error, onChange }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const localValue = toLocalDateTime(value, region.timeZone);

  function applyPickedValue(mode: PickerMode, pickedValue: Date): void {
    setPickerMode(null);
    const pickedPart = toLocalDateTime(pickedValue, region.timeZone)[mode];
    if (pickedPart === localValue[mode]) return;
    onChange(toTimestamp({ ...localValue, [mode]: pickedPart }, region.timeZone));
  }

  return (
    <Column gap={8}>
      <Row gap={10} align="flex-start" wraps>
        <View style={styles.picker}>
          <PickerField
            label={t('outbox.form.date')}
            value={formatDate(localValue.date)}
            onPress={() => setPickerMode('date')}
          />
        </View>
        <View style={styles.picker}>
          <PickerField
            label={t('outbox.form.time')}
            value={formatTime(value, region.timeZone)}
            onPress={() => setPickerMode('time')}
          />
        </View>
      </Row>
      {error ? <Notice tone="negative" message={error} /> : null}
      {pickerMode && (
        <device.DateTimePicker
          title={t(`outbox.form.${pickerMode}`)}
          mode={pickerMode}
          value={new Date(value)}
          timeZone={region.timeZone}
          maximumDate={pickerMode === 'date' ? device.getCurrentTime() : undefined}
          onConfirm={pickedValue => applyPickedValue(pickerMode, pickedValue)}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, maxWidth: '100%' },
});
