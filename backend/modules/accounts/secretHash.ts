import { hash, verify } from '@node-rs/argon2';

/** Argon2id with the library's defaults: 19 MiB, two passes. NFKC evens out keyboards' encodings. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'));
}

/** Costs one hash even without `storedHash`, so that timing does not reveal a missing record. */
export async function verifySecret(
  storedHash: string | undefined,
  secret: string,
): Promise<boolean> {
  if (storedHash) return verify(storedHash, secret.normalize('NFKC'));
  await hashSecret(secret);
  return false;
}
