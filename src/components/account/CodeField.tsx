import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../form/FormTextField';

export function CodeField<Input extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof FormTextField<Input, Output>>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
