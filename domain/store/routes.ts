import { z } from 'zod';
import { idParamsSchema } from '../contract/idParams';
import type { Route } from '../contract/route';
import { orderRequestSchema, orderSchema } from './order';
import { paymentNoticeSchema } from './paymentNotice';
import { productSchema } from './product';

export const storeRoutes = {
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: 'List the licenses, permits and registrations on sale',
    access: 'public',
    response: z.array(productSchema),
  },
  createOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Place an order, and get the link to its payment page',
    access: 'account',
    body: orderRequestSchema,
    response: orderSchema,
  },
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: "List the customer's orders, newest first",
    access: 'account',
    response: z.array(orderSchema),
  },
  getOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'Get an order',
    access: 'account',
    params: idParamsSchema,
    response: orderSchema,
  },
  cancelOrder: {
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Mark a pending order as failed. Any other order is returned unchanged',
    access: 'account',
    params: idParamsSchema,
    response: orderSchema,
  },
  receivePaymentNotice: {
    method: 'POST',
    path: '/payments/notice',
    summary: 'Report the result of a payment, signed to the Standard Webhooks specification',
    access: 'public',
    body: paymentNoticeSchema,
  },
} as const satisfies Record<string, Route>;
