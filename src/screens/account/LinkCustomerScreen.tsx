import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBirthDateInput } from '../../../domain/accounts/birthDate';
import { customerClaimSchema } from '../../../domain/accounts/customerLink';
import { getSurname } from '../../../domain/accounts/personName';
import { LinkCodeStep, type AcceptedClaim } from '../../components/account/LinkCodeStep';
import { ScreenIntro } from '../../components/account/ScreenIntro';
import { BirthDateField } from '../../components/form/BirthDateField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { getNextFieldProps } from '../../components/form/getNextFieldProps';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useFormSubmission } from '../../components/form/useFormSubmission';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

export function LinkCustomerScreen() {
  const { t } = useTranslation();
  const { account } = useServices();
  const { user } = useSession();
  const [acceptedClaim, setAcceptedClaim] = useState<AcceptedClaim | null>(null);
  const form = useSchemaForm(customerClaimSchema, {
    customerId: '',
    surname: getSurname(user?.fullName ?? ''),
    dob: formatBirthDateInput(user?.dob ?? ''),
  });
  const submission = useFormSubmission(form, async claim => {
    const { maskedEmail } = await account.requestLinkCode(claim);
    setAcceptedClaim({ claim, maskedEmail });
  });

  if (acceptedClaim)
    return <LinkCodeStep {...acceptedClaim} onBack={() => setAcceptedClaim(null)} />;
  return (
    <FormScreen
      title={t('account.link.title')}
      footer={<SubmitFooter label={t('account.code.send')} submission={submission} />}
    >
      <ScreenIntro
        icon="link-variant"
        title={t('account.link.heading')}
        message={t('account.link.message')}
      />
      <FormTextField
        control={form.control}
        name="customerId"
        label={t('account.fields.customerId')}
        hint={t('account.fields.customerIdHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...getNextFieldProps(form, 'surname')}
      />
      <FormTextField
        control={form.control}
        name="surname"
        label={t('account.fields.surname')}
        autoCapitalize="words"
        autoComplete="family-name"
        autoCorrect={false}
        {...getNextFieldProps(form, 'dob')}
      />
      <BirthDateField control={form.control} name="dob" autoComplete="birthdate-full" />
    </FormScreen>
  );
}
