import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../domain/format/formatNumber';
import type { Product } from '../../../domain/store/product';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { describeAges, describeValidity } from './describeProduct';
import { getProductColor, getProductIcon } from './productAppearance';

interface ProductCardProps {
  product: Product;
  isHeld: boolean;
  isInCart: boolean;
  onPress(): void;
}

function ProductBadges({ product, isHeld, isInCart }: Omit<ProductCardProps, 'onPress'>) {
  const { t } = useTranslation();
  if (isHeld) return <Badge tone="positive" icon="check" label={t('store.inWallet')} />;
  if (isInCart) return <Badge tone="water" icon="cart-outline" label={t('store.inCart')} />;
  return (
    <>
      <Badge label={t(`store.residencies.${product.residency}`)} />
      <Badge label={describeAges(product)} />
    </>
  );
}

export function ProductCard({ onPress, ...badgeProps }: ProductCardProps) {
  const { product } = badgeProps;
  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        <IconDisc icon={getProductIcon(product)} size={44} fill={getProductColor(product)} />
        <Column gap={0} fills>
          <Text variant="cardTitle">{product.name}</Text>
          <Text variant="caption">{describeValidity(product)}</Text>
        </Column>
        <Icon name="chevron-right" color="hint" />
      </Row>
      <Row gap={6} wraps>
        <ProductBadges {...badgeProps} />
        <Text variant="heading" color="accent" style={styles.price}>
          {formatMoney(product.price)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  price: { marginLeft: 'auto' },
});
