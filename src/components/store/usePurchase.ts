import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCurrentError } from '../../hooks/useCurrentError';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import type { RootParams } from '../../navigation/routes';
import { startPolling } from '../../services/store/startPolling';

const purchaseStepNames: string[] = [
  'ProductDetail',
  'Cart',
  'Checkout',
  'VehicleCheckout',
] satisfies (keyof RootParams)[];

export type Purchase = ReturnType<typeof usePurchase>;

/** Orders and pays. Unless the payment fails, the receipt then replaces the purchase's screens. */
export function usePurchase() {
  const services = useServices();
  const { store, vehicles } = services;
  const navigation = useNavigation();
  const { data, error, isPending, mutate } = useMutation({
    mutationFn: store.checkout.purchaseLines,
    onError() {
      // A refusal means that the phone's copy of one of these is out of date.
      for (const resource of [store.products, store.licenses, vehicles.list]) {
        void resource.refresh();
      }
    },
  });
  const currentError = useCurrentError(error);
  const orderId = data?.order.id;
  const orders = usePersistedValue(store.orders.cache)?.data;
  const status = (orders?.find(order => order.id === orderId) ?? data?.order)?.status;
  const hasFailed = status === 'failed';

  useEffect(() => {
    if (!orderId || hasFailed) return;
    navigation.dispatch(state => {
      const earlierRoutes = state.routes.filter(({ name }) => !purchaseStepNames.includes(name));
      const routes = [...earlierRoutes, { name: 'Receipt', params: { orderId } }];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [orderId, hasFailed, navigation]);

  // The payment page may still be open, and a late payment settles the failed order.
  useEffect(() => {
    if (!orderId || !hasFailed) return;
    return startPolling(services, () => store.orderTracker.fetchOrder(orderId));
  }, [orderId, hasFailed, services, store]);

  return {
    purchaseLines: mutate,
    error: currentError,
    isBusy: isPending || (data !== undefined && !hasFailed),
    hasFailed,
    wasCancelled: data?.wasCancelled ?? false,
  };
}
