import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../domain/format/formatDate';
import { formatMoney } from '../../../domain/format/formatNumber';
import { findHeldLicense, findOverlappingLicense } from '../../../domain/store/purchaseRules';
import type { Action } from '../../components/common/Action';
import { Button } from '../../components/common/Button';
import { DetailRow } from '../../components/common/DetailRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { ActivityBand } from '../../components/store/ActivityBand';
import { CartButton } from '../../components/store/CartButton';
import { describeAges, describeValidity } from '../../components/store/describeProduct';
import { Footnote } from '../../components/store/Footnote';
import { MissingRecordScreen } from '../../components/store/MissingRecordScreen';
import { PermitRequirement } from '../../components/store/PermitRequirement';
import { usePurchaseContext } from '../../components/store/usePurchaseContext';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';
import { radii } from '../../theme';

export function ProductDetailScreen({ navigation, route }: RootScreenProps<'ProductDetail'>) {
  const { t } = useTranslation();
  const { productId } = route.params;
  const { cart } = useServices().store;
  const context = usePurchaseContext();
  const product = context.catalog.find(({ id }) => id === productId);
  const title = t('store.product.title');
  if (!product) {
    const message = t('store.product.unavailable');
    return <MissingRecordScreen title={title} message={message} state={context.productsState} />;
  }

  const licenseId = findHeldLicense(product, context)?.id;
  const overlappingName = findOverlappingLicense(product, context)?.productName;
  const isInCart = context.cartProducts.includes(product);
  const mainAction: Action = licenseId
    ? {
        label: t('store.product.viewLicense'),
        icon: 'qrcode',
        onPress: () => navigation.navigate('LicenseDetail', { licenseId }),
      }
    : {
        label: t(isInCart ? 'store.product.viewCart' : 'store.product.add'),
        icon: isInCart ? 'cart-outline' : 'cart-plus',
        onPress() {
          void cart.addProducts([productId]);
          navigation.navigate('Cart');
        },
      };

  return (
    <Screen
      title={title}
      headerAction={<CartButton itemCount={context.cartProducts.length} />}
      footer={<Button {...mainAction} />}
    >
      <View style={styles.hero}>
        <ActivityBand product={product}>
          <Text variant="title" role="heading">
            {product.name}
          </Text>
          <Text variant="hero" color="accent">
            {formatMoney(product.price)}
          </Text>
        </ActivityBand>
      </View>
      {licenseId ? <Notice tone="positive" message={t('store.product.held')} /> : null}
      {overlappingName && !licenseId ? (
        <Notice tone="caution" message={t('store.product.overlap', { name: overlappingName })} />
      ) : null}
      {product.description ? <Text>{product.description}</Text> : null}
      <RowGroup>
        <DetailRow label={t('store.product.valid')} value={describeValidity(product)} />
        <DetailRow
          label={t('store.product.residency')}
          value={t(`store.residencies.${product.residency}`)}
        />
        <DetailRow
          label={t('store.product.age', { date: formatDate(product.validFrom) })}
          value={describeAges(product)}
        />
        {product.harvestLimit !== null && (
          <DetailRow label={t('store.product.harvestLimit')} value={String(product.harvestLimit)} />
        )}
      </RowGroup>
      {product.kind === 'permit' && !licenseId && (
        <PermitRequirement permit={product} context={context} />
      )}
      <Footnote icon="wallet-outline" message={t('store.product.delivery')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radii.panel, overflow: 'hidden' },
});
