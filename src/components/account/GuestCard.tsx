import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { LandscapeCard } from './LandscapeCard';

export function GuestCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LandscapeCard
      title={t('account.overview.guestTitle')}
      message={t('account.overview.guestMessage')}
    >
      <Row gap={10} wraps style={styles.actions}>
        <Button
          label={t('common.signIn')}
          onPress={() => navigation.navigate('SignIn')}
          style={styles.action}
        />
        <Button
          label={t('common.createAccount')}
          variant="secondary"
          onPress={() => navigation.navigate('SignUp')}
          style={styles.action}
        />
      </Row>
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 10 },
  action: { flexGrow: 1 },
});
