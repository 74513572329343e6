import { hasProfile } from '../../../domain/accounts/user';
import { isInSalePeriod } from '../../../domain/store/eligibility';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';

/** What the purchase rules need, from the phone's copies, with the cart's products. */
export function usePurchaseContext() {
  const { store } = useServices();
  const { user } = useSession();
  const today = useToday();
  const productsState = useResource(store.products);
  const licenses = usePersistedValue(store.licenses.cache)?.data ?? [];
  const cartProductIds = usePersistedValue(store.cart.getActiveStore());
  const catalog = (productsState.data ?? []).filter(product => isInSalePeriod(product, today));

  const findProducts = (ids: string[]) =>
    ids.flatMap(id => catalog.find(product => product.id === id) ?? []);

  return {
    today,
    catalog,
    productsState,
    buyer: user && hasProfile(user) ? user : null,
    heldLicenses: licenses.filter(license => license.status !== 'revoked'),
    cartProducts: findProducts(cartProductIds),
    findProducts,
  };
}
