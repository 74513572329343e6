import { sql } from 'kysely';
import { z } from 'zod';
import { getCustomerIdKey } from '../../../modules/accounts/customerRecords';
import { toAnyOf, upsertRecords } from '../bulkQueries';
import { compareRecords } from '../compareRecords';
import type { Importer } from '../ImportJob';
import { parseUniqueRows } from '../parseRows';
import type { Columns } from '../table/columns';
import { createBirthDateParser } from '../values/parseDate';
import { parseCode, parseLine, parseProperName } from '../values/parseText';
import { ValueError } from '../values/ValueError';

const columns = {
  customerId: {
    headers: ['Customer ID', 'Customer Number', 'Customer No.'],
    fallbackHeaders: ['ID'],
    isRequired: true,
  },
  surname: { headers: ['Surname', 'Last Name', 'Family Name'], isRequired: true },
  dob: { headers: ['Birth Date', 'Date of Birth', 'DOB'], isRequired: true },
  email: { headers: ['Email', 'Email Address'] },
} satisfies Columns<string>;

const emailSchema = z.email();

function parseCustomerId(text: string): string {
  const customerId = parseCode(text);
  if (/^PW\d+$/.test(getCustomerIdKey(customerId))) {
    throw new ValueError('has the form PW-NUMBER, which only Pinewater itself issues');
  }
  if (/^\d[.,]\d+E\+\d+$/.test(customerId)) {
    throw new ValueError('was shortened by Excel; format the column as Text');
  }
  return customerId;
}

function parseEmail(text: string): string {
  const email = parseLine(text).toLowerCase();
  if (!emailSchema.safeParse(email).success) throw new ValueError('is not an email address');
  return email;
}

export const customerImporter: Importer<keyof typeof columns> = {
  columns,

  async importTable(job) {
    const parseBirthDate = createBirthDateParser(job.dateOptions);
    const fileRecords = parseUniqueRows(job, 'customerId', row => {
      const customerId = row.readRequired('customerId', parseCustomerId);
      return {
        id: getCustomerIdKey(customerId),
        customerId,
        surname: row.readRequired('surname', parseProperName),
        dob: row.readRequired('dob', parseBirthDate),
        email: row.readOptional('email', parseEmail),
      };
    });

    // Only the file's own records are loaded: the others hold licenses, and are never removed.
    const customerIdKey = sql<string>`upper(translate(customer_id, ' -', ''))`;
    const storedRecords = await job.db
      .selectFrom('customerRecords')
      .select([customerIdKey.as('id'), 'customerId', 'surname', 'dob', 'email'])
      .where(customerIdKey, '=', toAnyOf(fileRecords.map(({ id }) => id)))
      .execute();
    const storedSpellings = new Map(storedRecords.map(({ id, customerId }) => [id, customerId]));
    const { recordsToSave } = compareRecords(job, {
      noun: 'customer',
      describeRecord: ({ customerId, id }) => customerId ?? id,
      fileRecords: fileRecords.map(record => ({
        ...record,
        customerId: storedSpellings.get(record.id) ?? record.customerId,
      })),
      storedRecords,
    });
    const customers = recordsToSave.map(({ id, ...customer }) => customer);
    await upsertRecords(job.db, 'customerRecords', 'customerId', customers);
  },
};
