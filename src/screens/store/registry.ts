import type { StoreActivity } from '../../../domain/store/catalog';
import type { ScreenRegistry } from '../../navigation/ScreenRegistry';
import { CartScreen } from './CartScreen';
import { CheckoutScreen } from './CheckoutScreen';
import { OrdersScreen } from './OrdersScreen';
import { ProductDetailScreen } from './ProductDetailScreen';
import { ReceiptScreen } from './ReceiptScreen';
import { StoreScreen } from './StoreScreen';

export type StoreParams = {
  Store: { activity: StoreActivity } | undefined;
  ProductDetail: { productId: string };
  Cart: undefined;
  Checkout: { productIds: string[] };
  Receipt: { orderId: string };
  Orders: undefined;
};

export const storeScreens: ScreenRegistry<StoreParams> = {
  Store: StoreScreen,
  ProductDetail: ProductDetailScreen,
  Cart: CartScreen,
  Checkout: CheckoutScreen,
  Receipt: ReceiptScreen,
  Orders: OrdersScreen,
};
