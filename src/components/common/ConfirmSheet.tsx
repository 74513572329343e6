import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isBusy,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const buttons = (
    <Row gap={10} align="stretch" wraps>
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
        style={styles.button}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={() => onConfirm()}
        style={styles.button}
      />
    </Row>
  );
  return (
    <Sheet {...sheetProps} footer={buttons}>
      <Text color="supporting">{message}</Text>
      {children}
      <ErrorNotice error={error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Equal widths side by side; stacked when a label does not fit.
  button: { flexGrow: 1, minWidth: '47%' },
});
