import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CacheStatus } from '../../components/common/CacheStatus';
import { Column } from '../../components/common/Column';
import { Screen } from '../../components/common/Screen';
import { Footnote } from '../../components/store/Footnote';
import { MissingRecordScreen } from '../../components/store/MissingRecordScreen';
import { Credential } from '../../components/wallet/Credential';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function LicenseDetailScreen({ route }: RootScreenProps<'LicenseDetail'>) {
  const { t } = useTranslation();
  const state = useResource(useServices().store.licenses);
  const license = state.data?.find(({ id }) => id === route.params.licenseId);
  const title = t(`wallet.detail.titles.${license?.kind ?? 'license'}`);
  if (!license) {
    return (
      <MissingRecordScreen title={title} message={t('wallet.detail.notFound')} state={state} />
    );
  }
  return (
    <Screen title={title} onRefresh={state.refresh}>
      <Column gap={12} style={styles.content}>
        <Credential license={license} />
        <Footnote icon="shield-check-outline" message={t('wallet.detail.wardenHint')} />
        <CacheStatus state={state} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: 440 },
});
