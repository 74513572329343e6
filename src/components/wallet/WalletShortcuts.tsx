import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

export function WalletShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.shortcut } as const;
  return (
    <Row wraps>
      <Button
        {...buttonProps}
        label={t('store.title')}
        icon="store-outline"
        onPress={() => navigation.navigate('Store')}
      />
      <Button
        {...buttonProps}
        label={t('store.order.listTitle')}
        icon="receipt-text-outline"
        onPress={() => navigation.navigate('Orders')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, paddingHorizontal: 8, borderRadius: radii.pill },
});
