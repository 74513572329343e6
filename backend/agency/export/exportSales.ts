import { formatMoney } from '../../../domain/format/formatNumber';
import type { DataContext } from '../../context';
import type { Database } from '../../db/database';
import type { DateSpanOptions } from '../commands/dateSpanOptions';
import { formatCount } from '../formatCount';
import {
  buildReport,
  formatLocalTime,
  isInDateSpan,
  toRegionDate,
  type ExportOptions,
  type Report,
} from './report';

type Sale = Awaited<ReturnType<typeof listSoldLines>>[number];

function selectOrders(db: Database) {
  return db
    .selectFrom('orders')
    .innerJoin('customerRecords', 'customerRecords.id', 'orders.customerRecordId')
    .select(['orders.id as orderId', 'orders.holderName', 'customerId']);
}

function listSoldLines(db: Database, dateSpan: DateSpanOptions) {
  return selectOrders(db)
    .innerJoin('orderLines as line', 'line.orderId', 'orders.id')
    .leftJoin('licenses', join =>
      join
        .onRef('licenses.orderId', '=', 'orders.id')
        .onRef('licenses.productId', '=', 'line.productId'),
    )
    .leftJoin('decals', join =>
      join
        .onRef('decals.orderId', '=', 'orders.id')
        .onRef('decals.vehicleId', '=', 'line.vehicleId'),
    )
    .leftJoin('products', 'products.id', 'line.productId')
    .select(['orders.createdAt as time', 'orders.paymentRef', 'orders.status as orderStatus'])
    .select(['products.code as productCode', 'line.productName', 'line.price', 'line.refundStatus'])
    .select(({ fn }) => fn.coalesce('licenses.number', 'decals.number').as('documentNumber'))
    .where('orders.status', 'in', ['paid', 'refunded'])
    .where(isInDateSpan(toRegionDate('orders.createdAt'), dateSpan))
    .orderBy('orders.id')
    .orderBy('line.lineIndex')
    .execute();
}

async function listDuplicatePayments(db: Database, dateSpan: DateSpanOptions): Promise<Sale[]> {
  const payments = await selectOrders(db)
    .innerJoin('duplicatePayments as payment', 'payment.orderId', 'orders.id')
    .select(['payment.receivedAt as time', 'payment.paymentRef', 'payment.refundStatus'])
    .select('orders.total as price')
    .where(isInDateSpan(toRegionDate('payment.receivedAt'), dateSpan))
    .execute();
  return payments.map(payment => ({
    ...payment,
    orderStatus: 'paid',
    productCode: null,
    productName: 'Duplicate payment',
    documentNumber: null,
  }));
}

function getSaleStatus({ orderStatus, refundStatus }: Sale) {
  if (orderStatus === 'refunded' || refundStatus === 'refunded') return 'refunded';
  return refundStatus === 'due' ? 'refund due' : 'paid';
}

/** One row for each item that was paid for, and one for each second payment of an order. */
export async function exportSales(
  { db }: DataContext,
  { dateSpan }: ExportOptions,
): Promise<Report> {
  const sales = [
    ...(await listSoldLines(db, dateSpan)),
    ...(await listDuplicatePayments(db, dateSpan)),
  ];
  sales.sort((a, b) => Date.parse(a.time) - Date.parse(b.time));

  const report = buildReport(sales, {
    Date: sale => formatLocalTime(sale.time),
    Order: sale => sale.orderId,
    'Payment Reference': sale => sale.paymentRef,
    Buyer: sale => sale.holderName,
    'Customer ID': sale => sale.customerId,
    'Product Code': sale => sale.productCode,
    Product: sale => sale.productName,
    'License or Decal': sale => sale.documentNumber,
    Price: sale => (sale.price / 100).toFixed(2),
    Status: getSaleStatus,
  });

  const refundsDue = sales.filter(sale => getSaleStatus(sale) === 'refund due');
  const amountDue = formatMoney(refundsDue.reduce((sum, { price }) => sum + price, 0));
  return { ...report, notes: [`${formatCount(refundsDue.length, 'refund')} due, ${amountDue}.`] };
}
