import { useController, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from '../common/Field';
import { SegmentedControl } from '../common/SegmentedControl';
import type { ChoiceOption } from '../common/SingleChoiceProps';
import { describeFieldError } from './describeFieldError';
import type { FormFieldProps } from './FormTextField';

interface FormChoiceFieldProps<Input extends FieldValues, Output>
  extends FormFieldProps<Input, Output>, FieldProps {
  options: readonly ChoiceOption<string>[];
}

export function FormChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: FormChoiceFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={describeFieldError(fieldState.error)}>
      <SegmentedControl<string>
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
