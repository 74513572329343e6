import type { Generated } from 'kysely';
import type { User } from '../../../domain/accounts/user';
import type { CalendarDate } from '../../../domain/dates/calendarDate';
import type { Timestamp } from '../../../domain/dates/timestamp';

export interface AccountTables {
  /** Owns orders, licenses, tags and vehicles, and outlives the account. */
  customerRecords: {
    id: Generated<string>;
    /** The Customer ID that people see and type. */
    customerId: string | null;
    surname: string | null;
    dob: CalendarDate | null;
    email: string | null;
  };
  users: Omit<User, 'id' | 'authId' | 'customerId'> & {
    id: Generated<string>;
    authId: Generated<string>;
    customerRecordId: string;
    passwordHash: string;
  };
  sessions: { tokenHash: Buffer; userId: string; expiresAt: Timestamp };
  /** Holds the newest code of each user and purpose. */
  verificationCodes: {
    userId: string;
    purpose: 'password_reset' | 'customer_link';
    codeHash: string;
    /** The record that a `customer_link` code was issued for. */
    customerRecordId: string | null;
    expiresAt: Timestamp;
  };
  attemptCounters: { keyHash: Buffer; attemptCount: number; expiresAt: Timestamp };
  /** The client-generated ids of completed deletion requests. */
  accountDeletions: { id: string };
}
