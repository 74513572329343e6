import fc from 'fast-check';
import { listMalformedLiterals } from './malformedValues';

const PLACEHOLDER = '<replaced value>';

const malformedBodies = ['', '{', '{"id":', '\ufeff{}', '{}{}', Buffer.from([0xff, 0xfe, 0x00])];

const malformedQueries = ['lat=%', 'a=%00', 'lat=1&lat=2', '__proto__=1', 'a=1&'.repeat(2000)];

const malformedHeaders = [
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/xml' },
  { 'content-type': 'application/json; charset=utf-16' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': 'multipart/form-data; boundary=other' },
  { 'accept-encoding': ';q=,,*;q=x', 'if-none-match': 'W/",*' },
  { authorization: 'Bearer' },
  { authorization: `Bearer ${'x'.repeat(8000)}` },
  { 'webhook-timestamp': '1e999', 'webhook-signature': 'v1' },
];

function listMalformedPhotos(validPhoto: Buffer): Buffer[] {
  const randomBytes = fc.sample(fc.uint8Array({ minLength: 200, maxLength: 200 }), 5);
  return [
    Buffer.alloc(0),
    Buffer.from('not a photo'),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="90000" height="90000"/>'),
    validPhoto.subarray(0, -20),
    Buffer.alloc(30_000_000),
    ...randomBytes.map(bytes => Buffer.concat([validPhoto.subarray(0, 160), bytes])),
  ];
}

/** Each value inside `value`, including itself, with its key path. */
function listNodes(value: unknown, path: string[] = []) {
  const children = typeof value === 'object' && value ? Object.entries(value) : [];
  return [{ path, value }, ...children.flatMap(([key, child]) => listNodes(child, [...path, key]))];
}

function replaceNode(value, [key, ...remainingPath]: string[], replacement: unknown) {
  if (key === undefined) return replacement;
  const child = replaceNode(value[key], remainingPath, replacement);
  return Array.isArray(value) ? value.with(Number(key), child) : { ...value, [key]: child };
}

function listBodyMutations(validBody: object) {
  return listNodes(validBody).flatMap(({ path, value }) => [
    ({ body }) => ({ body: replaceNode(body, path, undefined) }),
    ...listMalformedLiterals(value).map(literal => ({ body }) => {
      const template = JSON.stringify(replaceNode(body, path, PLACEHOLDER));
      return { rawBody: template.replace(`"${PLACEHOLDER}"`, () => literal) };
    }),
  ]);
}

function listUrlMutations(part: 'params' | 'query', validValues = {}) {
  return Object.entries(validValues).flatMap(([name, value]) =>
    listMalformedLiterals(value).map(literal => request => {
      const text = literal.startsWith('"') ? JSON.parse(literal).toWellFormed() : literal;
      return { [part]: { ...request[part], [name]: text } };
    }),
  );
}

/** Each mutation maps a valid request of the same shape as `validRequest` to the parts to replace. */
export function listMutations(validRequest) {
  const { params, query, body, photo } = validRequest;
  return [
    ...malformedBodies.map(rawBody => () => ({ rawBody })),
    ...malformedQueries.map(rawQuery => () => ({ rawQuery })),
    ...malformedHeaders.map(headers => () => ({ headers })),
    ...listUrlMutations('params', params),
    ...listUrlMutations('query', query),
    ...(body ? listBodyMutations(body) : []),
    ...(photo ? listMalformedPhotos(photo).map(bytes => () => ({ photo: bytes })) : []),
  ];
}
