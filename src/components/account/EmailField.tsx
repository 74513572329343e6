import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../form/FormTextField';

export function EmailField<Input extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof FormTextField<Input, Output>>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.email')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the `username` field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
