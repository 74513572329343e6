import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors } from '../../theme';
import { Field, type FieldProps } from './Field';
import { inputStyles } from './inputStyles';
import { Row } from './Row';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus'> {
  ref?: Ref<TextInput>;
  /** A control inside the box, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isOptional={isOptional}>
      <Row
        gap={0}
        style={[
          inputStyles.box,
          isFocused && inputStyles.focusedBox,
          Boolean(error) && inputStyles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.hint}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.text, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
