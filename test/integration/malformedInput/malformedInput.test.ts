import { inspect } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { errorResponseSchema } from '../../../domain/contract/errorResponse';
import { startTestBackend } from '../../support/startTestBackend';
import { buildValidRequest } from './buildValidRequest';
import { listMutations } from './listMutations';
import { sendOperation } from './sendOperation';

const backend = await startTestBackend();
const { body: openApiDocument } = await backend.sendRequest('GET /openapi.json');
const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.keys(pathItem).map(method => `${method.toUpperCase()} ${path}`),
);

afterAll(() => backend.stop());

function isSuccess({ status }): boolean {
  return status < 300;
}

function isClearRefusal({ status, body }): boolean {
  return (
    status >= 400 && status < 500 && Boolean(errorResponseSchema.safeParse(body).data?.message)
  );
}

test.each(operations)(
  '%s answers malformed input with a success or a clear 4xx',
  async operation => {
    const isWrite = !operation.startsWith('GET');
    const failures: string[] = [];
    let validRequest = await buildValidRequest(backend, operation);

    for (const mutate of listMutations(validRequest)) {
      const mutation = mutate(validRequest);
      const { status, body } = await sendOperation(backend, operation, {
        ...validRequest,
        ...mutation,
      });
      const response = { status, body };
      if (!isSuccess(response) && !isClearRefusal(response)) {
        failures.push(inspect({ mutation, response }, { maxStringLength: 400, depth: 4 }));
      }
      // A completed write or an exhausted attempt limit would hide the effect of later mutations.
      if ((isWrite && isSuccess(response)) || status === 429) {
        validRequest = await buildValidRequest(backend, operation);
      }
    }

    expect(failures).toEqual([]);
  },
);

test.each(operations)('%s accepts the request that the mutations start from', async operation => {
  const request = await buildValidRequest(backend, operation);
  const { status, body } = await sendOperation(backend, operation, request);
  expect({ status, body }).toSatisfy(isSuccess);
});
