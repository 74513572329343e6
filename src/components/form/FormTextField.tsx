import { useImperativeHandle, useRef } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View, type TextInput } from 'react-native';
import { TextField, type TextFieldProps } from '../common/TextField';
import { describeFieldError } from './describeFieldError';
import { useFieldContainer } from './useFieldContainer';

export interface FormFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

interface FormTextFieldProps<Input extends FieldValues, Output>
  extends FormFieldProps<Input, Output>, TextFieldProps {
  /** Reformats the text on each keystroke, as an input mask does. */
  formatText?(text: string): string;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  formatText,
  ...props
}: FormTextFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { containerRef, scrollIntoView } = useFieldContainer();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(field.ref, () => ({
    focus() {
      inputRef.current?.focus();
      // An input that already has the focus sends no focus event.
      scrollIntoView();
    },
  }));

  return (
    <View ref={containerRef} collapsable={false} onFocus={scrollIntoView}>
      <TextField
        {...props}
        ref={inputRef}
        value={String(field.value ?? '')}
        onChangeText={text => field.onChange(formatText ? formatText(text) : text)}
        onBlur={field.onBlur}
        error={describeFieldError(fieldState.error)}
      />
    </View>
  );
}
