import { generateKeyPairSync } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildLicense } from '../../../test/factories/store';
import { readCredential, signCredential } from './credential';

const { privateKey, publicKey } = generateKeyPairSync('ed25519');
const publicKeys = [publicKey.export({ format: 'jwk' })];

test('a credential carries any holder name unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), holderName => {
      const credential = signCredential(buildLicense({ holderName }), privateKey);
      expect(readCredential(credential, publicKeys).holderName).toBe(holderName);
    }),
  );
});

test('changing any one character invalidates a credential', () => {
  const characters = [...signCredential(buildLicense(), privateKey)];
  for (const [index, character] of characters.entries()) {
    const nextCharacter = String.fromCharCode(character.charCodeAt(0) + 1);
    expect(readCredential(characters.with(index, nextCharacter).join(''), publicKeys)).toBeNull();
  }
});

test('a credential signed with another key is invalid', () => {
  expect(readCredential(buildLicense().credential, publicKeys)).toBeNull();
});
