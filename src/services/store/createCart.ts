import { z } from 'zod';
import type { Unsubscribe } from '../../device/Device';
import type { StoreName } from '../../stores/persistence/StoreName';
import type { CoreServices } from '../createCoreServices';

/** The product ids that the user means to buy. Each user has a cart, and so has the guest. */
export function createCart({ persistence, session }: CoreServices) {
  function createCartStore(name: StoreName, scope: 'device' | 'user') {
    return persistence.createStore({
      name,
      scope,
      durability: 'bestEffort',
      schema: z.array(z.string()),
      initialValue: [],
    });
  }
  const guestCart = createCartStore('guestCart', 'device');
  const userCart = createCartStore('cart', 'user');
  const getActiveStore = () => (session.state.getState().user ? userCart : guestCart);

  function addProducts(productIds: string[]): Promise<void> {
    return getActiveStore().update(current => [...new Set([...current, ...productIds])]);
  }

  function removeProducts(productIds: string[]): Promise<void> {
    return getActiveStore().update(current => current.filter(id => !productIds.includes(id)));
  }

  function moveGuestCartToUser(): void {
    const productIds = guestCart.getValue();
    if (!session.state.getState().user || productIds.length === 0) return;
    void guestCart.update(() => []);
    void addProducts(productIds);
  }

  function start(): Unsubscribe {
    moveGuestCartToUser();
    return session.state.subscribe(moveGuestCartToUser);
  }

  return { getActiveStore, addProducts, removeProducts, start };
}
