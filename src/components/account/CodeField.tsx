import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormFieldProps } from '../form/FormTextField';

export function CodeField<Input extends FieldValues, Output>(props: FormFieldProps<Input, Output>) {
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
