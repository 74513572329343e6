import { insertAccount } from '../factories/accounts';
import { insertProduct } from '../factories/store';
import { test as backendTest } from './backendTest';
import { createPurchaseDriver } from './createPurchaseDriver';

/** `buyer` is the purchase driver of `account`, and `line` is the order line of one license. */
export const purchaseFixtures = {
  buyer: ({ backend, account }, provide) => provide(createPurchaseDriver(backend, account)),
  line: async ({ backend }, provide) =>
    provide({ productId: (await insertProduct(backend.context)).id }),
};

export const test = backendTest.extend({
  account: async ({ backend }, provide) => provide(await insertAccount(backend.context)),
  ...purchaseFixtures,
});
