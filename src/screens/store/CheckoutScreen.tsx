import { useTranslation } from 'react-i18next';
import { sumPrices } from '../../../domain/store/order';
import { findCartViolations } from '../../../domain/store/purchaseRules';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { BuyerSection } from '../../components/store/BuyerSection';
import { describeValidity } from '../../components/store/describeProduct';
import { MissingRecordScreen } from '../../components/store/MissingRecordScreen';
import { OrderSummary } from '../../components/store/OrderSummary';
import { PayFooter } from '../../components/store/PayFooter';
import { usePurchase } from '../../components/store/usePurchase';
import { usePurchaseContext } from '../../components/store/usePurchaseContext';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function CheckoutScreen({ route }: RootScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const purchase = usePurchase();
  const context = usePurchaseContext();
  const products = context.findProducts(route.params.productIds);
  const title = t('store.checkout.title');
  if (products.length === 0) {
    const message = t('store.product.unavailable');
    return <MissingRecordScreen title={title} message={message} state={context.productsState} />;
  }

  const violation = findCartViolations(products, context)[0]?.violation ?? null;
  return (
    <Screen
      title={title}
      footer={
        <PayFooter
          purchase={purchase}
          lines={products.map(product => ({ productId: product.id }))}
          total={sumPrices(products)}
          violation={violation}
        />
      }
    >
      <Section title={t('store.checkout.order')}>
        <OrderSummary
          lines={products.map(product => ({ ...product, description: describeValidity(product) }))}
        />
      </Section>
      {context.buyer && <BuyerSection buyer={context.buyer} />}
    </Screen>
  );
}
