import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../theme';
import { IconButton } from '../common/IconButton';
import { TextField, type TextFieldProps } from '../common/TextField';

interface StepperFieldProps extends TextFieldProps {
  /** The number that `value` holds: null or NaN when it holds none. */
  parsedValue: number | null;
  range: { min: number; max: number };
  step: number;
  /** What either button enters when `value` holds no number. */
  initialValue: number;
  onChangeText(text: string): void;
}

const MAX_TEXT_LENGTH = 12;

/** A number that can be typed, or stepped with two buttons large enough for gloves. */
export function StepperField({
  parsedValue,
  range,
  step,
  initialValue,
  ...fieldProps
}: StepperFieldProps) {
  const { t } = useTranslation();
  const label = fieldProps.label.toLowerCase();

  function addToValue(delta: number): void {
    const hasNumber = parsedValue !== null && !Number.isNaN(parsedValue);
    const nextValue = hasNumber ? Math.round((parsedValue + delta) / step) * step : initialValue;
    fieldProps.onChangeText(String(Math.min(range.max, Math.max(range.min, nextValue))));
  }

  const buttons = (
    <>
      <IconButton
        icon="minus"
        label={t('outbox.form.decrease', { label })}
        onPress={() => addToValue(-step)}
        style={styles.button}
      />
      <IconButton
        icon="plus"
        label={t('outbox.form.increase', { label })}
        onPress={() => addToValue(step)}
        style={styles.button}
      />
    </>
  );
  return (
    <TextField {...fieldProps} maxLength={MAX_TEXT_LENGTH} selectTextOnFocus trailing={buttons} />
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.largeTouchTarget + 8,
    height: sizes.largeTouchTarget,
    borderRadius: 0,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
});
