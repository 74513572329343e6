import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/common/Button';
import { Sheet } from '../components/common/Sheet';
import type { DateTimePickerProps } from './Device';

/** The library's component would reset the open dialog whenever a callback prop changed. */
function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, timeZone, maximumDate } = props;
  const confirmValue = useEffectEvent(props.onConfirm);
  const cancelPicker = useEffectEvent(props.onCancel);
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      timeZoneName: timeZone,
      onValueChange: (_event, selectedValue) => confirmValue(selectedValue),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** On iOS the picker is an inline view, which reports every turn of its wheels. */
function IosDateTimePicker(props: DateTimePickerProps) {
  const { title, mode, timeZone, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const [value, setValue] = useState(props.value);
  return (
    <Sheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} size="large" onPress={() => onConfirm(value)} />}
    >
      <DateTimePicker
        mode={mode}
        value={value}
        maximumDate={maximumDate}
        timeZoneName={timeZone}
        display="spinner"
        themeVariant="dark"
        onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        style={styles.wheels}
      />
    </Sheet>
  );
}

export const PhoneDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
