import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

/** A label above any input, with its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isOptional,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Column gap={6}>
      <Text variant="label">{isOptional ? t('common.optionalLabel', { label }) : label}</Text>
      {children}
      {error ? (
        <Row gap={6} align="flex-start" role="alert" aria-live="polite">
          <Icon name="alert-circle-outline" size={18} color="negative" />
          <Text variant="caption" color="negative" style={styles.error}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  error: { flex: 1 },
});
