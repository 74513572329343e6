import { isInSalePeriod } from '../../../domain/store/eligibility';
import type { Product } from '../../../domain/store/product';
import { getToday, type DataContext } from '../../context';

/** The products on sale today. */
export async function listProducts(context: DataContext): Promise<Product[]> {
  const products = await context.db
    .selectFrom('products')
    .selectAll()
    .where('isOnSale', '=', true)
    .orderBy('validFrom')
    .orderBy('name')
    .execute();
  const today = getToday(context);
  return products.filter(product => isInSalePeriod(product, today));
}
