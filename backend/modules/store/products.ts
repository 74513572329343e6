import { isInSalePeriod } from '../../../domain/store/eligibility';
import type { Product } from '../../../domain/store/product';
import { getToday, type DataContext } from '../../context';

/** The products on sale today: all of them, or those among `productIds`. */
export async function listProducts(
  context: DataContext,
  productIds?: string[],
): Promise<Product[]> {
  const query = context.db.selectFrom('products').selectAll().where('isOnSale', '=', true);
  const products = await (
    productIds ? query.where('id', 'in', productIds) : query.orderBy('validFrom').orderBy('name')
  ).execute();
  const today = getToday(context);
  return products.filter(product => isInSalePeriod(product, today));
}
