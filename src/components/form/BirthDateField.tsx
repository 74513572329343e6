import type { ComponentProps } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { birthDateSchema, formatBirthDateInput } from '../../../domain/accounts/birthDate';
import { formatDate } from '../../../domain/format/formatDate';
import { FormTextField } from './FormTextField';

/**
 * Eight digits on a number pad are quicker than scrolling a picker back through decades. The hint
 * names the month, so that a date typed day first is noticed.
 */
export function BirthDateField<Input extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof FormTextField<Input, Output>>, 'label'>,
) {
  const { t } = useTranslation();
  const text = useWatch({ control: props.control, name: props.name });
  const date = birthDateSchema.safeParse(text).data;
  return (
    <FormTextField
      label={t('account.fields.birthDate')}
      placeholder={t('account.fields.birthDatePlaceholder')}
      hint={date ? formatDate(date) : t('account.fields.birthDateHint')}
      inputMode="numeric"
      maxLength={10}
      formatText={formatBirthDateInput}
      {...props}
    />
  );
}
