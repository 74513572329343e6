import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { propulsions, vehicleTypes, type VehicleDetails } from '../../../domain/vehicles/vehicle';
import type { VehicleFormValues } from '../../../domain/vehicles/vehicleForm';
import { ScreenIntro } from '../account/ScreenIntro';
import { FormChoiceField } from '../form/FormChoiceField';
import { FormTextField } from '../form/FormTextField';
import { getNextFieldProps } from '../form/getNextFieldProps';
import { getSerialLabel, vehicleIcons } from './describeVehicle';

interface VehicleFieldsProps {
  form: UseFormReturn<VehicleFormValues, unknown, VehicleDetails>;
}

export function VehicleFields({ form }: VehicleFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const isBoat = type === 'boat';
  const nameProps = { control, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <ScreenIntro
        icon={vehicleIcons[type]}
        title={t(`vehicles.form.headings.${type}`)}
        message={t('vehicles.form.message')}
      />
      <FormChoiceField
        control={control}
        name="type"
        label={t('vehicles.fields.type')}
        options={vehicleTypes.map(value => ({
          value,
          label: t(`vehicles.types.${value}`),
          icon: vehicleIcons[value],
        }))}
      />
      <FormTextField
        {...nameProps}
        name="make"
        placeholder={t(`vehicles.form.examples.${type}.make`)}
        label={t('vehicles.fields.make')}
        {...getNextFieldProps(form, 'model')}
      />
      <FormTextField
        {...nameProps}
        name="model"
        placeholder={t(`vehicles.form.examples.${type}.model`)}
        label={t('vehicles.fields.model')}
        {...getNextFieldProps(form, 'year')}
      />
      <FormTextField
        control={control}
        name="year"
        placeholder={t('vehicles.form.examples.year')}
        label={t('vehicles.fields.year')}
        inputMode="numeric"
        {...getNextFieldProps(form, 'serial')}
      />
      <FormTextField
        control={control}
        name="serial"
        placeholder={t(`vehicles.form.examples.${type}.serial`)}
        label={getSerialLabel(type)}
        hint={t(isBoat ? 'vehicles.form.hullHint' : 'vehicles.form.vinHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...(isBoat && getNextFieldProps(form, 'lengthFt'))}
      />
      {isBoat && (
        <>
          <FormTextField
            control={control}
            name="lengthFt"
            placeholder={t('vehicles.form.examples.lengthFt')}
            label={t('vehicles.fields.lengthFt')}
            inputMode="decimal"
          />
          <FormChoiceField
            control={control}
            name="propulsion"
            label={t('vehicles.fields.propulsion')}
            options={propulsions.map(value => ({
              value,
              label: t(`vehicles.propulsions.${value}`),
            }))}
          />
        </>
      )}
    </>
  );
}
