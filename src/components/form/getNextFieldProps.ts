import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

/** Makes the return key focus the field `nextName` without closing the keyboard. */
export function getNextFieldProps<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  nextName: FieldPath<Input>,
) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  } satisfies TextInputProps;
}
