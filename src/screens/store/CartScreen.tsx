import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Product } from '../../../domain/store/product';
import { findCartViolations } from '../../../domain/store/purchaseRules';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { IconDisc } from '../../components/common/IconDisc';
import { OnlineButton } from '../../components/common/OnlineButton';
import { Screen } from '../../components/common/Screen';
import { CartOverlapNotice } from '../../components/store/CartOverlapNotice';
import { CartViolationNotice } from '../../components/store/CartViolationNotice';
import { describeValidity } from '../../components/store/describeProduct';
import { Footnote } from '../../components/store/Footnote';
import { OrderSummary } from '../../components/store/OrderSummary';
import { PendingOrderNotice } from '../../components/store/PendingOrderNotice';
import { getProductColor, getProductIcon } from '../../components/store/productAppearance';
import { usePurchaseContext } from '../../components/store/usePurchaseContext';
import { useAccountGate } from '../../hooks/useAccountGate';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function CartScreen({ navigation }: RootScreenProps<'Cart'>) {
  const { t } = useTranslation();
  const { cart } = useServices().store;
  const { token } = useSession();
  const context = usePurchaseContext();
  const { cartProducts } = context;
  // A guest's age, residency and wallet are unknown until they sign in.
  const violations = context.buyer ? findCartViolations(cartProducts, context) : [];
  const runWithAccount = useAccountGate({ canResume: violations.length === 0 });
  const openStore = () => navigation.popTo('Store');

  if (cartProducts.length === 0) {
    return (
      <Screen title={t('store.cart.title')}>
        <EmptyState
          icon="cart-outline"
          title={t('store.cart.emptyTitle')}
          message={t('store.cart.emptyMessage')}
          action={{ label: t('store.browse'), onPress: openStore }}
        />
      </Screen>
    );
  }

  const productIds = cartProducts.map(product => product.id);

  function toSummaryLine(product: Product) {
    const removeButton = (
      <IconButton
        icon="trash-can-outline"
        color="hint"
        label={t('store.cart.remove', { name: product.name })}
        onPress={() => void cart.removeProducts([product.id])}
        style={styles.removeButton}
      />
    );
    return {
      ...product,
      description: describeValidity(product),
      leading: (
        <IconDisc icon={getProductIcon(product)} size={36} fill={getProductColor(product)} />
      ),
      trailing: removeButton,
    };
  }

  return (
    <Screen
      title={t('store.cart.title')}
      footer={
        <OnlineButton
          label={t(token ? 'store.cart.checkOut' : 'store.cart.signIn')}
          offlineMessage={t('store.checkout.offline')}
          disabled={violations.length > 0}
          onPress={() => runWithAccount(() => navigation.navigate('Checkout', { productIds }))}
        />
      }
    >
      <PendingOrderNotice />
      {violations.map(cartViolation => (
        <CartViolationNotice key={cartViolation.product.id} {...cartViolation} context={context} />
      ))}
      <CartOverlapNotice products={cartProducts} />
      <OrderSummary lines={cartProducts.map(toSummaryLine)} />
      <Button label={t('store.cart.addMore')} icon="plus" variant="secondary" onPress={openStore} />
      <Footnote icon="account-outline" message={t('store.cart.holderNote')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginLeft: -6, marginRight: -10 },
});
