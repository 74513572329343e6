import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

export function HomeShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wraps>
      <Button
        label={t('home.buyLicense')}
        icon="card-account-details-outline"
        size="small"
        onPress={() => navigation.navigate('Store')}
        style={styles.shortcut}
      />
      <Button
        label={t('home.savedWaters')}
        icon="bookmark-outline"
        size="small"
        variant="secondary"
        onPress={() => navigation.navigate('SavedWaters')}
        style={styles.shortcut}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, gap: 6, paddingHorizontal: 8, borderRadius: radii.pill },
});
