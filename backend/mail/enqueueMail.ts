import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../db/database';

export const SEND_MAIL_TASK = 'send_mail';

export const mailSchema = z.object({ to: z.string(), subject: z.string(), text: z.string() });

export type Mail = z.infer<typeof mailSchema>;

/** Inside a transaction, the mail is sent only if that transaction commits. */
export async function enqueueMail(db: Database, mail: Mail): Promise<void> {
  const payload = JSON.stringify(mail);
  await sql`select graphile_worker.add_job(${SEND_MAIL_TASK}, ${payload}::json)`.execute(db);
}
