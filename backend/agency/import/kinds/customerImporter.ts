import { z } from 'zod';
import { toAnyOf, upsertRecords } from '../bulkQueries';
import { compareRecords } from '../compareRecords';
import type { Importer } from '../ImportJob';
import { parseUniqueRows } from '../parseRows';
import type { Columns } from '../table/columns';
import { createBirthDateParser } from '../values/parseDate';
import { parseCode, parseLine, parseProperName } from '../values/parseText';
import { ValueError } from '../values/ValueError';

const columns = {
  id: {
    headers: ['Customer ID', 'Customer Number', 'Customer No.', 'MOSES ID'],
    fallbackHeaders: ['ID'],
    isRequired: true,
  },
  surname: { headers: ['Surname', 'Last Name', 'Family Name'], isRequired: true },
  dob: { headers: ['Birth Date', 'Date of Birth', 'DOB'], isRequired: true },
  email: { headers: ['Email', 'Email Address'] },
} satisfies Columns<string>;

const emailSchema = z.email();

function parseEmail(text: string): string {
  const email = parseLine(text).toLowerCase();
  if (!emailSchema.safeParse(email).success) throw new ValueError('is not an email address');
  return email;
}

export const customerImporter: Importer<keyof typeof columns> = {
  columns,

  async importTable(job) {
    const parseBirthDate = createBirthDateParser(job.dateOptions);
    const fileRecords = parseUniqueRows(job, 'id', row => ({
      id: row.readRequired('id', parseCode),
      surname: row.readRequired('surname', parseProperName),
      dob: row.readRequired('dob', parseBirthDate),
      email: row.readOptional('email', parseEmail),
    }));

    // Only the file's own records are loaded: the others own licenses, and are never removed.
    const storedRecords = await job.db
      .selectFrom('customerRecords')
      .select(['customerId as id', 'surname', 'dob', 'email'])
      .where('customerId', '=', toAnyOf(fileRecords.map(({ id }) => id)))
      .$narrowType<{ id: string }>()
      .execute();
    const { recordsToSave } = compareRecords(job, {
      noun: 'customer',
      describeRecord: ({ id }) => id,
      fileRecords,
      storedRecords,
    });
    await upsertRecords(
      job.db,
      'customerRecords',
      'customerId',
      recordsToSave.map(({ id, ...customer }) => ({ customerId: id, ...customer })),
    );
  },
};
