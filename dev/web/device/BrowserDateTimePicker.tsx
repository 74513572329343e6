import { useState, type CSSProperties } from 'react';
import { toCalendarDate, toLocalDateTime, toTimestamp } from '../../../domain/dates/timestamp';
import { Button } from '../../../src/components/common/Button';
import { Sheet } from '../../../src/components/common/Sheet';
import type { DateTimePickerProps } from '../../../src/device/Device';
import { colors, fonts, radii } from '../../../src/theme';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  timeZone,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [localValue, setLocalValue] = useState(() => toLocalDateTime(value, timeZone));
  const confirmValue = () => onConfirm(new Date(toTimestamp(localValue, timeZone)));
  return (
    <Sheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={
        <Button label="Done" size="large" disabled={!localValue[mode]} onPress={confirmValue} />
      }
    >
      <input
        type={mode}
        aria-label={title}
        value={localValue[mode]}
        max={mode === 'date' && maximumDate ? toCalendarDate(maximumDate, timeZone) : undefined}
        onChange={event => setLocalValue({ ...localValue, [mode]: event.target.value })}
        style={inputStyle}
      />
    </Sheet>
  );
}

const inputStyle: CSSProperties = {
  padding: 16,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.input,
  background: colors.page,
  color: colors.text,
  font: `20px ${fonts.semiBold}`,
};
