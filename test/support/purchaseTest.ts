import { insertAccount } from '../factories/accounts';
import { insertProduct } from '../factories/store';
import { test as backendTest } from './backendTest';
import { createPurchaseDriver } from './createPurchaseDriver';

/** Adds a resident `account`, its purchase driver `buyer`, and the order `line` of one license. */
export const test = backendTest.extend({
  account: async ({ backend }, provide) => provide(await insertAccount(backend.context)),
  buyer: ({ backend, account }, provide) => provide(createPurchaseDriver(backend, account)),
  line: async ({ backend }, provide) =>
    provide({ productId: (await insertProduct(backend.context)).id }),
});
