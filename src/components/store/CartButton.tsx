import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

export function CartButton({ itemCount }: { itemCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <IconButton
        icon="cart-outline"
        color="heading"
        label={t('store.cart.button', { itemCount })}
        onPress={() => navigation.navigate('Cart')}
      />
      {itemCount > 0 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="badge" color="page" maxFontSizeMultiplier={1} isCentered>
            {itemCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
