import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listStoreProducts, storeActivities } from '../../../domain/store/catalog';
import type { Product } from '../../../domain/store/product';
import { findHeldLicense } from '../../../domain/store/purchaseRules';
import { ChipGroup } from '../../components/common/ChipGroup';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { Section } from '../../components/common/Section';
import { CartButton } from '../../components/store/CartButton';
import { Footnote } from '../../components/store/Footnote';
import { ProductCard } from '../../components/store/ProductCard';
import { usePurchaseContext } from '../../components/store/usePurchaseContext';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function StoreScreen({ navigation, route }: RootScreenProps<'Store'>) {
  const { t } = useTranslation();
  const [activity, setActivity] = useState(route.params?.activity ?? null);
  const context = usePurchaseContext();
  const products = listStoreProducts(context, activity);
  const activityOptions = [
    { value: null, label: t('common.all') },
    ...storeActivities.map(value => ({ value, label: t(`store.activities.${value}`) })),
  ];
  const showAllAction = { label: t('store.showAll'), onPress: () => setActivity(null) };

  function renderProduct(product: Product) {
    const card = (
      <ProductCard
        product={product}
        isHeld={findHeldLicense(product, context) !== undefined}
        isInCart={context.cartProducts.includes(product)}
        onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      />
    );
    const isFirstOfKind = product === products.find(({ kind }) => kind === product.kind);
    return isFirstOfKind ? (
      <Section title={t(`store.kinds.${product.kind}`)}>{card}</Section>
    ) : (
      card
    );
  }

  return (
    <ListScreen
      title={t('store.title')}
      headerAction={<CartButton itemCount={context.cartProducts.length} />}
      state={context.productsState}
      items={products}
      getKey={product => product.id}
      renderItem={renderProduct}
      emptyState={
        <EmptyState
          icon="store-outline"
          title={t('store.empty.title')}
          message={t('store.empty.message')}
          action={activity ? showAllAction : undefined}
        />
      }
    >
      <ChipGroup
        scrolls
        label={t('store.activityFilter')}
        options={activityOptions}
        value={activity}
        onChange={setActivity}
      />
      <Footnote
        icon="account-filter-outline"
        message={t(`store.shownFor.${context.buyer?.residency ?? 'guest'}`)}
      />
    </ListScreen>
  );
}
