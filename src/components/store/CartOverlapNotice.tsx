import { useTranslation } from 'react-i18next';
import type { Product } from '../../../domain/store/product';
import { findOverlappingLicense, toHeldLicense } from '../../../domain/store/purchaseRules';
import { useToday } from '../../hooks/useToday';
import { Notice } from '../common/Notice';

/** Warns when two of `products` cover the same activity. Draws nothing otherwise. */
export function CartOverlapNotice({ products }: { products: Product[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const heldLicenses = products.map(product => ({ ...toHeldLicense(product), name: product.name }));

  for (const product of products) {
    const otherName = findOverlappingLicense(product, { heldLicenses, today })?.name;
    if (otherName) {
      const message = t('store.cart.overlap', { name: product.name, otherName });
      return <Notice tone="caution" message={message} />;
    }
  }
  return null;
}
