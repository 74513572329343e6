import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface DeleteItemButtonProps {
  /** The group of strings that words the button and its question. */
  feature: 'tagging' | 'science';
  deleteItem(): Promise<void>;
}

/** Asks, deletes a rejected or failed outbox item, and leaves its screen. */
export function DeleteItemButton({ feature, deleteItem }: DeleteItemButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: deleteItem, onSuccess: () => navigation.goBack() });
  return (
    <>
      <Button
        label={t(`${feature}.detail.deleteLabel`)}
        icon="delete-outline"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t(`${feature}.detail.deleteTitle`)}
        message={t(`${feature}.detail.deleteMessage`)}
        confirmLabel={t('outbox.delete')}
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
