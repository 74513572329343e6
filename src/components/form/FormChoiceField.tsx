import { useImperativeHandle } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Field, type FieldProps } from '../common/Field';
import { SegmentedControl } from '../common/SegmentedControl';
import type { ChoiceOption } from '../common/SingleChoiceProps';
import { describeFieldError } from './describeFieldError';
import type { FormFieldProps } from './FormTextField';
import { useFieldContainer } from './useFieldContainer';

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
  const { containerRef, scrollIntoView } = useFieldContainer();
  useImperativeHandle(field.ref, () => ({
    focus() {
      Keyboard.dismiss();
      scrollIntoView();
    },
  }));

  return (
    <View ref={containerRef} collapsable={false}>
      <Field {...fieldProps} error={describeFieldError(fieldState.error)}>
        <SegmentedControl<string>
          label={fieldProps.label}
          options={options}
          value={field.value}
          onChange={value => {
            field.onChange(value);
            scrollIntoView();
          }}
        />
      </Field>
    </View>
  );
}
