import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../../domain/format/formatDate';
import type { License } from '../../../domain/licenses/license';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

function CredentialField({ label, value }: { label: string; value: string }) {
  return (
    <Column gap={0} accessible style={styles.field}>
      <Text variant="badge" color="brown" style={styles.label}>
        {label}
      </Text>
      <Text variant="cardTitle" color="page">
        {value}
      </Text>
    </Column>
  );
}

export function CredentialFields({ license }: { license: License }) {
  const { t } = useTranslation();
  const { holderName, holderDob, validFrom, validTo, harvestLimit } = license;
  return (
    <Row gap={12} align="flex-start" wraps>
      <CredentialField label={t('wallet.detail.holder')} value={holderName} />
      <CredentialField label={t('wallet.detail.dob')} value={formatDate(holderDob)} />
      <CredentialField label={t('wallet.detail.validFrom')} value={formatDate(validFrom)} />
      <CredentialField label={t('wallet.detail.validTo')} value={formatDate(validTo)} />
      {harvestLimit !== null && (
        <CredentialField label={t('wallet.detail.harvestLimit')} value={String(harvestLimit)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexShrink: 1, minWidth: '47%' },
  label: { letterSpacing: 0.6, textTransform: 'uppercase' },
});
