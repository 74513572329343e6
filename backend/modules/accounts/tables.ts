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
}
