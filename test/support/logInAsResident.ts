import { residentLogin, TEST_PASSWORD } from '../../dev/sample/testLogins';
import type { TestBackend } from './startTestBackend';

/** A session of the sample's adult resident, for `app.open`. */
export async function logInAsResident(backend: TestBackend) {
  const body = { email: residentLogin.email, password: TEST_PASSWORD };
  return (await backend.sendRequest('POST /auth/login', { body })).body;
}
