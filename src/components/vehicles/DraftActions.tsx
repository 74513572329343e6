import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatVehicleName, type Vehicle } from '../../../domain/vehicles/vehicle';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function DraftActions({ draft }: { draft: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: useServices().vehicles.deleteDraft,
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <Column gap={spacing.betweenCards}>
      <Button
        label={t('vehicles.form.editTitle')}
        icon="pencil-outline"
        variant="secondary"
        disabled={!isOnline}
        onPress={() => navigation.navigate('VehicleForm', { vehicleId: draft.id })}
      />
      <Button
        label={t('vehicles.detail.delete')}
        icon="trash-can-outline"
        variant="secondary"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('vehicles.detail.deleteTitle')}
        message={t('vehicles.detail.deleteMessage', { name: formatVehicleName(draft) })}
        confirmLabel={t('vehicles.detail.deleteConfirm')}
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(draft.id)}
        onClose={() => setIsConfirming(false)}
      />
    </Column>
  );
}
