import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../common/TextField';
import { describeFieldError } from './describeFieldError';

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
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={text => field.onChange(formatText ? formatText(text) : text)}
      onBlur={field.onBlur}
      error={describeFieldError(fieldState.error)}
    />
  );
}
