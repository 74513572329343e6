import { createPrivateKey, createPublicKey, sign, verify, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import { licenseSchema } from '../../../domain/licenses/license';

const credentialFactsSchema = licenseSchema.pick({
  number: true,
  productName: true,
  holderName: true,
  holderDob: true,
  validFrom: true,
  validTo: true,
});

export type CredentialFacts = z.infer<typeof credentialFactsSchema>;

export type PublicJwk = { kty: string; crv: string; x: string };

/** The last character of a canonical 64-byte signature has its four spare bits clear. */
const CREDENTIAL_PATTERN = /^([\w-]+\.([\w-]+))\.([\w-]{85}[AQgw])$/;

function encodeSegment(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** `setting` is the value of `LICENSE_SIGNING_KEY`. */
export function parseSigningKey(setting: string): KeyObject {
  return createPrivateKey({ key: Buffer.from(setting, 'base64'), format: 'der', type: 'pkcs8' });
}

/** The `x` member of the key's JWK. */
export function exportPublicKey(signingKey: KeyObject): string {
  return z.string().parse(createPublicKey(signingKey).export({ format: 'jwk' }).x);
}

/** A compact JWS (RFC 7515) of the license's facts, signed with Ed25519 (RFC 8037). */
export function signCredential(license: CredentialFacts, signingKey: KeyObject): string {
  const facts = credentialFactsSchema.parse(license);
  const signedText = `${encodeSegment({ alg: 'EdDSA' })}.${encodeSegment(facts)}`;
  return `${signedText}.${sign(null, Buffer.from(signedText), signingKey).toString('base64url')}`;
}

/** Null unless one of `publicKeys` signed `text`. */
export function readCredential(text: string, publicKeys: PublicJwk[]): CredentialFacts | null {
  const [, signedText, payload, signature] = CREDENTIAL_PATTERN.exec(text) ?? [];
  if (!signedText || !payload || !signature) return null;
  const signatureBytes = Buffer.from(signature, 'base64url');
  const isAuthentic = publicKeys.some(key =>
    verify(null, Buffer.from(signedText), { key, format: 'jwk' }, signatureBytes),
  );
  if (!isAuthentic) return null;
  return credentialFactsSchema.parse(JSON.parse(Buffer.from(payload, 'base64url').toString()));
}
