import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../domain/format/formatNumber';
import { describeViolation } from '../../../domain/rules/describeViolation';
import type { Violation } from '../../../domain/rules/violation';
import { findEquivalentProduct } from '../../../domain/store/findEquivalentProduct';
import type { Product } from '../../../domain/store/product';
import { listQualifyingLicenses, type PurchaseContext } from '../../../domain/store/purchaseRules';
import { useServices } from '../../hooks/useServices';
import type { Action } from '../common/Action';
import { Notice } from '../common/Notice';

interface CartViolationNoticeProps {
  product: Product;
  violation: Violation;
  context: PurchaseContext;
}

function getLabelValues({ name, price }: Product) {
  return { name, price: formatMoney(price) };
}

/** Why `product` blocks checkout, with the one action that unblocks it. */
export function CartViolationNotice({ product, violation, context }: CartViolationNoticeProps) {
  const { t } = useTranslation();
  const { cart } = useServices().store;
  const [license] =
    violation.code === 'store_license_missing' ? listQualifyingLicenses(product, context) : [];
  const equivalentProduct = findEquivalentProduct(product, context);
  const removeProduct = () => void cart.removeProducts([product.id]);

  function getAction(): Action {
    if (license) {
      return {
        label: t('store.cart.addLicense', getLabelValues(license)),
        onPress: () => void cart.addProducts([license.id]),
      };
    }
    if (equivalentProduct) {
      return {
        label: t('store.cart.replace', getLabelValues(equivalentProduct)),
        onPress() {
          void cart.addProducts([equivalentProduct.id]);
          removeProduct();
        },
      };
    }
    return { label: t('store.cart.removeShort'), onPress: removeProduct };
  }

  return (
    <Notice
      tone="caution"
      title={t(license ? 'store.cart.licenseNeeded' : 'store.cart.cannotBuy')}
      message={describeViolation(violation)}
      action={getAction()}
    />
  );
}
