import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

/** Returns a function that gives a retried `body` its earlier id, and a corrected one a new id. */
export function useRequestId(): (body: object) => string {
  const lastRequest = useRef({ id: '', fingerprint: '' });
  return body => {
    const fingerprint = JSON.stringify(body);
    if (fingerprint !== lastRequest.current.fingerprint) {
      lastRequest.current = { id: createUuid(), fingerprint };
    }
    return lastRequest.current.id;
  };
}
