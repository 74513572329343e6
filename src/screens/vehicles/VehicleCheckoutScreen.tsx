import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../domain/format/formatNumber';
import { listRegistrationProducts } from '../../../domain/store/catalog';
import { getTermMonths } from '../../../domain/store/product';
import { checkRenewal, getNextTerm } from '../../../domain/vehicles/renewal';
import { ChipGroup } from '../../components/common/ChipGroup';
import { Notice } from '../../components/common/Notice';
import { ResourcePlaceholder } from '../../components/common/ResourcePlaceholder';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { BuyerSection } from '../../components/store/BuyerSection';
import { describeValidity } from '../../components/store/describeProduct';
import { Footnote } from '../../components/store/Footnote';
import { MissingRecordScreen } from '../../components/store/MissingRecordScreen';
import { OrderSummary } from '../../components/store/OrderSummary';
import { PayFooter } from '../../components/store/PayFooter';
import { usePurchase } from '../../components/store/usePurchase';
import { usePurchaseContext } from '../../components/store/usePurchaseContext';
import { VehicleCard } from '../../components/vehicles/VehicleCard';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function VehicleCheckoutScreen({ navigation, route }: RootScreenProps<'VehicleCheckout'>) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const purchase = usePurchase();
  const context = usePurchaseContext();
  const { buyer, productsState, today } = context;
  const [chosenProductId, setChosenProductId] = useState<string>();
  const state = useResource(useServices().vehicles.list);
  const vehicle = state.data?.find(({ id }) => id === vehicleId);
  const title = t(vehicle?.decal ? 'vehicles.renew' : 'vehicles.register');
  if (!vehicle) {
    return <MissingRecordScreen title={title} message={t('vehicles.notFound')} state={state} />;
  }

  const products = listRegistrationProducts(context, vehicle.type);
  const product = products.find(({ id }) => products.length === 1 || id === chosenProductId);
  const term = product && getNextTerm(vehicle, getTermMonths(product), today);
  const productOptions = products.map(({ id, name, price }) => ({
    value: id,
    label: t('vehicles.checkout.choice', { name, price: formatMoney(price) }),
  }));
  const editAction = {
    label: t('vehicles.form.editTitle'),
    onPress: () => navigation.navigate('VehicleForm', { vehicleId }),
  };
  const payFooter = product && (
    <PayFooter
      purchase={purchase}
      lines={[{ productId: product.id, vehicleId }]}
      total={product.price}
      violation={checkRenewal(vehicle, today)}
    />
  );

  return (
    <Screen title={title} footer={payFooter}>
      <Section
        title={t(`vehicles.form.headings.${vehicle.type}`)}
        action={vehicle.status === 'draft' ? editAction : undefined}
      >
        <VehicleCard vehicle={vehicle} />
      </Section>
      <Section title={t(products.length > 1 ? 'vehicles.checkout.choose' : 'store.checkout.order')}>
        {!productsState.data && <ResourcePlaceholder state={productsState} />}
        {productsState.data && products.length === 0 && (
          <Notice tone="caution" message={t('vehicles.checkout.unavailable')} />
        )}
        {products.length > 1 && (
          <ChipGroup
            label={t('vehicles.checkout.choose')}
            options={productOptions}
            value={chosenProductId}
            onChange={setChosenProductId}
          />
        )}
        {term && <OrderSummary lines={[{ ...product, description: describeValidity(term) }]} />}
        {term && term.validFrom > today && (
          <Footnote icon="calendar-check-outline" message={t('vehicles.checkout.earlyRenewal')} />
        )}
      </Section>
      {buyer && <BuyerSection buyer={buyer} />}
    </Screen>
  );
}
