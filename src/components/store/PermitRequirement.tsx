import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../domain/format/formatNumber';
import type { Product } from '../../../domain/store/product';
import {
  isLicenseMissing,
  listQualifyingLicenses,
  type PurchaseContext,
} from '../../../domain/store/purchaseRules';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { getProductIcon } from './productAppearance';

interface PermitRequirementProps {
  permit: Product;
  context: PurchaseContext & { cartProducts: Product[] };
}

export function PermitRequirement({ permit, context }: PermitRequirementProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isLicenseMissing(permit, context.cartProducts, context)) {
    return <Notice tone="positive" message={t('store.product.requirementMet')} />;
  }
  const licenses = listQualifyingLicenses(permit, context);
  if (licenses.length === 0) return null;
  return (
    <Section title={t('store.product.requires')}>
      <RowGroup>
        {licenses.map(license => (
          <ListRow
            key={license.id}
            icon={getProductIcon(license)}
            label={license.name}
            description={formatMoney(license.price)}
            onPress={() =>
              navigation.dispatch(StackActions.push('ProductDetail', { productId: license.id }))
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
