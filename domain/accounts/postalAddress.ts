import type { Violation } from '../rules/violation';
import { getNameKey } from './personName';
import { canadianProvinces, usStates } from './subdivisions';
import type { Residency } from './user';

const ZIP_CODE = /^\d{5}(-\d{4})?$/;
const CANADIAN_POSTAL_CODE = /^[A-Z]\d[A-Z] \d[A-Z]\d$/;

const subdivisions = Object.entries({ ...usStates, ...canadianProvinces });

/** The two-letter code of a US state or Canadian province. Other text is returned unchanged. */
export function normalizeState(text: string): string {
  const key = getNameKey(text);
  const match = subdivisions.find(spellings => spellings.map(getNameKey).includes(key));
  return match?.[0] ?? text;
}

export function normalizePostalCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/^(\d{5})[\s\p{Pd}]*(\d{4})$/u, '$1-$2')
    .replace(/^([A-Z]\d[A-Z])[\s-]*(\d[A-Z]\d)$/, '$1 $2');
}

/** Expects normalized values. Only a nonresident may give an address outside the US and Canada. */
export function checkPostalAddress(address: {
  state: string;
  zip: string;
  residency: Residency;
}): Violation | null {
  const { state, zip, residency } = address;
  if (Object.hasOwn(usStates, state)) {
    return ZIP_CODE.test(zip) ? null : { code: 'account_zip_invalid', field: 'zip' };
  }
  if (Object.hasOwn(canadianProvinces, state)) {
    return CANADIAN_POSTAL_CODE.test(zip)
      ? null
      : { code: 'account_postal_code_invalid', field: 'zip' };
  }
  return residency === 'nonresident' ? null : { code: 'account_state_invalid', field: 'state' };
}
