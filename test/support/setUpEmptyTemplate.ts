import { migrateDatabase } from '../../backend/db/migrate';
import { createTemporaryDatabase } from '../../dev/database/manageDatabases';

/** Migrates one database for the run. Each test gets a copy of it. Returns the teardown. */
export default async function setUpEmptyTemplate() {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url);
  process.env.EMPTY_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
