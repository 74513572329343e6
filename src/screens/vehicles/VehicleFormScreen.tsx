import { useTranslation } from 'react-i18next';
import type { VehicleDetails } from '../../../domain/vehicles/vehicle';
import {
  createVehicleFormSchema,
  type VehicleFormValues,
} from '../../../domain/vehicles/vehicleForm';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useFormSubmission } from '../../components/form/useFormSubmission';
import { useRequestId } from '../../components/form/useRequestId';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { VehicleFields } from '../../components/vehicles/VehicleFields';
import { useAccountGate } from '../../hooks/useAccountGate';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';
import { VehicleSignInScreen } from './VehicleSignInScreen';

function toFormValues(details: Partial<VehicleDetails> = {}): VehicleFormValues {
  const { type = 'boat', make = '', model = '', serial = '', year, lengthFt, propulsion } = details;
  return {
    type,
    make,
    model,
    serial,
    year: String(year ?? ''),
    lengthFt: String(lengthFt ?? ''),
    propulsion: propulsion ?? 'motor',
  };
}

export function VehicleFormScreen({ navigation, route }: RootScreenProps<'VehicleForm'>) {
  const { t } = useTranslation();
  const { params } = route;
  const { vehicles } = useServices();
  const { user } = useSession();
  const runWithAccount = useAccountGate();
  const draftId = 'vehicleId' in params ? params.vehicleId : null;
  const initialDetails =
    'type' in params ? params : vehicles.list.getData()?.find(({ id }) => id === draftId);
  const form = useSchemaForm(createVehicleFormSchema(useToday()), toFormValues(initialDetails));
  const getRequestId = useRequestId();

  const submission = useFormSubmission(form, async details => {
    if (draftId) {
      await vehicles.updateDraft(draftId, details);
      if (navigation.isFocused()) navigation.goBack();
    } else {
      const draft = await vehicles.createDraft(getRequestId(details), details);
      if (navigation.isFocused()) navigation.replace('VehicleCheckout', { vehicleId: draft.id });
    }
  });

  const title = t(draftId ? 'vehicles.form.editTitle' : 'vehicles.form.addTitle');
  if (!user) return <VehicleSignInScreen title={title} />;
  return (
    <FormScreen
      title={title}
      footer={
        <SubmitFooter
          label={t(draftId ? 'vehicles.form.save' : 'vehicles.form.saveAndContinue')}
          offlineMessage={t('vehicles.offline')}
          submission={{ ...submission, submit: () => void runWithAccount(submission.submit) }}
        />
      }
    >
      <VehicleFields form={form} />
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </FormScreen>
  );
}
