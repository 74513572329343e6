import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../domain/format/formatNumber';
import { describeViolation } from '../../../domain/rules/describeViolation';
import type { Violation } from '../../../domain/rules/violation';
import type { Product } from '../../../domain/store/product';
import { listQualifyingLicenses, type PurchaseContext } from '../../../domain/store/purchaseRules';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../common/Notice';

interface CartViolationNoticeProps {
  product: Product;
  violation: Violation;
  context: PurchaseContext;
}

/** Why `product` blocks checkout, with the one action that unblocks it. */
export function CartViolationNotice({ product, violation, context }: CartViolationNoticeProps) {
  const { t } = useTranslation();
  const { cart } = useServices().store;
  const [license] =
    violation.code === 'store_license_missing' ? listQualifyingLicenses(product, context) : [];
  const action = license
    ? {
        label: t('store.cart.addLicense', {
          name: license.name,
          price: formatMoney(license.price),
        }),
        onPress: () => void cart.addProducts([license.id]),
      }
    : { label: t('store.cart.removeShort'), onPress: () => void cart.removeProducts([product.id]) };
  return (
    <Notice
      tone="caution"
      title={t(license ? 'store.cart.licenseNeeded' : 'store.cart.cannotBuy')}
      message={describeViolation(violation)}
      action={action}
    />
  );
}
