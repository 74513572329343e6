import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../../domain/accounts/profile';
import { residencies } from '../../../domain/accounts/user';
import { region } from '../../../region/region';
import { spacing } from '../../theme';
import { Column } from '../common/Column';
import { Section } from '../common/Section';
import { BirthDateField } from '../form/BirthDateField';
import { FormChoiceField } from '../form/FormChoiceField';
import { FormTextField } from '../form/FormTextField';
import { getNextFieldProps } from '../form/getNextFieldProps';

// `zip` keeps the full keyboard, because Canadian postal codes have letters.
const addressFields = [
  { name: 'street', nextName: 'city', autoComplete: 'street-address' },
  {
    name: 'city',
    nextName: 'state',
    autoComplete: 'postal-address-locality',
    textContentType: 'addressCity',
  },
  {
    name: 'state',
    nextName: 'zip',
    autoComplete: 'postal-address-region',
    textContentType: 'addressState',
  },
  { name: 'zip', nextName: 'phone', autoComplete: 'postal-code', autoCapitalize: 'characters' },
] as const;

export function ProfileFields({ form }: { form: UseFormReturn<Profile, unknown, Profile> }) {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="fullName"
        label={t('account.fields.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps(form, 'dob')}
      />
      <BirthDateField
        control={control}
        name="dob"
        autoComplete="birthdate-full"
        {...getNextFieldProps(form, 'street')}
      />
      <Section title={t('account.profile.contact')}>
        <Column gap={spacing.betweenFields}>
          {addressFields.map(({ nextName, ...fieldProps }) => (
            <FormTextField
              key={fieldProps.name}
              control={control}
              label={t(`account.fields.${fieldProps.name}`)}
              autoCapitalize="words"
              autoCorrect={false}
              {...fieldProps}
              {...getNextFieldProps(form, nextName)}
            />
          ))}
          <FormTextField
            control={control}
            name="phone"
            label={t('account.fields.phone')}
            inputMode="tel"
            autoComplete="tel"
            {...getNextFieldProps(form, 'residency')}
          />
        </Column>
      </Section>
      <FormChoiceField
        control={control}
        name="residency"
        label={t('account.fields.residency')}
        hint={t('account.fields.residencyHint', { regionName: region.name })}
        options={residencies.map(value => ({
          value,
          label: t(`account.residencies.${value}`, { regionName: region.name }),
        }))}
      />
    </>
  );
}
