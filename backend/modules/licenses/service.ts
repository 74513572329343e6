import {
  getLicenseStatus,
  type License,
  type LicenseStatus,
} from '../../../domain/licenses/license';
import { getToday, type DataContext } from '../../context';
import type { Account } from '../accounts/sessions';
import { readCredential, type CredentialFacts } from './credential';
import { findLicenseRow, listLicenseRows, listPublicKeys } from './queries';

export async function listLicenses(context: DataContext, account: Account): Promise<License[]> {
  const today = getToday(context);
  const rows = await listLicenseRows(context.db, account.customerRecordId);
  return rows.map(({ customerRecordId, orderId, revokedAt, ...license }) => {
    const dateStatus = today > license.validTo ? 'expired' : 'active';
    return { ...license, userId: account.userId, status: revokedAt ? 'revoked' : dateStatus };
  });
}

interface VerifiedCredential extends CredentialFacts {
  /** `unknown`: the signature is valid, but this database has no such license. */
  status: LicenseStatus | 'unknown';
}

/** Null when `text` is not a QR code that a server of this database has signed. */
export async function verifyCredential(
  context: DataContext,
  text: string,
): Promise<VerifiedCredential | null> {
  const credential = text.replace(/\s/g, '');
  const facts = readCredential(credential, await listPublicKeys(context.db));
  if (!facts) return null;
  const row = await findLicenseRow(context.db, facts.number);
  if (row?.credential !== credential) return { ...facts, status: 'unknown' };
  const status = row.revokedAt ? 'revoked' : 'active';
  return { ...facts, status: getLicenseStatus({ ...facts, status }, getToday(context)) };
}

/** Null when no license has `number`. */
export async function revokeLicense(
  context: DataContext,
  number: string,
): Promise<(CredentialFacts & { wasAlreadyRevoked: boolean }) | null> {
  const row = await findLicenseRow(context.db, number.trim().toUpperCase());
  if (!row) return null;
  await context.db
    .updateTable('licenses')
    .set({ revokedAt: context.getCurrentTime().toISOString() })
    .where('id', '=', row.id)
    .where('revokedAt', 'is', null)
    .execute();
  return { ...row, wasAlreadyRevoked: row.revokedAt !== null };
}
