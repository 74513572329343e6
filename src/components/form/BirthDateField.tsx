import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatBirthDateInput } from '../../../domain/accounts/birthDate';
import { FormTextField } from './FormTextField';

/** Eight digits on a number pad are quicker than scrolling a picker back through decades. */
export function BirthDateField<Input extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof FormTextField<Input, Output>>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.birthDate')}
      placeholder={t('account.fields.birthDatePlaceholder')}
      inputMode="numeric"
      maxLength={10}
      formatText={formatBirthDateInput}
      {...props}
    />
  );
}
