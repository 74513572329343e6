import { useState } from 'react';
import type { DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatBirthDateInput } from '../../../domain/accounts/birthDate';
import { profileSchema, type Profile } from '../../../domain/accounts/profile';
import { hasProfile, type User } from '../../../domain/accounts/user';
import { CustomerIdRow } from '../../components/account/CustomerIdRow';
import { ProfileFields } from '../../components/account/ProfileFields';
import { ScreenIntro } from '../../components/account/ScreenIntro';
import { RowGroup } from '../../components/common/RowGroup';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useFormSubmission } from '../../components/form/useFormSubmission';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

function getDefaultValues(user: User | null): DefaultValues<Profile> {
  return {
    fullName: user?.fullName ?? '',
    dob: formatBirthDateInput(user?.dob ?? ''),
    residency: user?.residency ?? undefined,
    street: user?.street ?? '',
    city: user?.city ?? '',
    state: user?.state ?? '',
    zip: user?.zip ?? '',
    phone: user?.phone ?? '',
  };
}

export function ProfileScreen({ navigation }: RootScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { account, toast } = useServices();
  const { user } = useSession();
  const [isSetup] = useState(() => !user || !hasProfile(user));
  const form = useSchemaForm<Profile, Profile>(profileSchema, getDefaultValues(user));
  const submission = useFormSubmission(form, async profile => {
    await account.saveProfile(profile);
    toast.setState({ message: t('account.profile.done') });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <FormScreen
      title={t(isSetup ? 'account.profile.setupTitle' : 'account.profile.editTitle')}
      footer={<SubmitFooter label={t('account.profile.submit')} submission={submission} />}
    >
      <ScreenIntro
        icon="card-account-details-outline"
        title={t('account.profile.heading')}
        message={t('account.profile.message')}
      />
      <ProfileFields form={form} />
      <RowGroup>
        <CustomerIdRow />
      </RowGroup>
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </FormScreen>
  );
}
