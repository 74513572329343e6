import { Webhook } from 'standardwebhooks';
import { defaultSettings } from '../../../dev/defaultSettings';
import type { TestBackend } from '../../support/startTestBackend';

const webhook = new Webhook(defaultSettings.PAYMENT_NOTICE_SECRET);

/** Signs any text, so that a malformed notice gets past the signature check. */
function createSignatureHeaders(payload: string | Buffer = '') {
  const sentAt = new Date();
  return {
    'webhook-id': 'notice-1',
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': webhook.sign('notice-1', sentAt, payload),
  };
}

async function encodeBody({ body, photo }) {
  if (!photo) return { contentType: 'application/json', content: JSON.stringify(body) };
  const form = new FormData();
  form.append('photo', new Blob([photo], { type: 'image/jpeg' }));
  const encodedForm = new Response(form);
  return {
    contentType: encodedForm.headers.get('content-type'),
    content: Buffer.from(await encodedForm.arrayBuffer()),
  };
}

/**
 * Sends `request` to an OpenAPI operation, such as `GET /orders/{id}`. `rawBody` and `rawQuery`
 * replace the encoded body and query.
 */
export async function sendOperation(backend: TestBackend, operation: string, request) {
  const { token, params, query, rawQuery = new URLSearchParams(query) } = request;
  const requestLine = operation.replace(/{(\w+)}/, (_match, name) =>
    encodeURIComponent(params[name]),
  );
  const { contentType, content } = await encodeBody(request);
  const body = request.rawBody ?? content;
  const headers = {
    ...(body !== undefined && { 'content-type': contentType }),
    ...(operation === 'POST /payments/notice' && createSignatureHeaders(body)),
    ...request.headers,
  };
  return backend.sendRequest(`${requestLine}?${rawQuery}`, { token, body, headers });
}
