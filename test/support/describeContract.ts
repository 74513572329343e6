import { randomUUID } from 'node:crypto';
import { test as baseTest, describe, type TestAPI } from 'vitest';
import type { ServerContext } from '../../backend/context';
import { startMemoryServer } from '../../dev/memoryServer/startMemoryServer';
import { TEST_PASSWORD } from '../../dev/sample/testLogins';
import type { Profile } from '../../domain/accounts/profile';
import { buildProfile } from '../factories/accounts';
import { createRequestSender } from './createRequestSender';
import { startTestBackend, type TestBackend } from './startTestBackend';

interface ContractServer extends Pick<
  TestBackend,
  'url' | 'server' | 'faultProxy' | 'sendRequest' | 'setTime' | 'stop'
> {
  /** Present on the real server only. */
  context?: ServerContext;
  /** Present on the in-memory server only. */
  records?: Awaited<ReturnType<typeof startMemoryServer>>['records'];
}

type ContractAccount = Awaited<ReturnType<typeof signUpWithProfile>>;

interface ContractFixtures extends Pick<ContractServer, 'sendRequest' | 'context' | 'records'> {
  server: ContractServer;
  /** A signed-in adult resident with a profile. */
  account: ContractAccount;
  /** Creates another account. */
  signUp(profileOverrides?: Partial<Profile>): Promise<ContractAccount>;
}

async function startMemoryContractServer(): Promise<ContractServer> {
  let clockOffsetMs = 0;
  const memoryServer = await startMemoryServer(() => new Date(Date.now() + clockOffsetMs));
  return {
    ...memoryServer,
    sendRequest: createRequestSender(memoryServer.server),
    setTime(instant: string) {
      clockOffsetMs = Date.parse(instant) - Date.now();
    },
  };
}

/** Works on either server, through its routes. */
export async function signUpWithProfile(
  { server }: Pick<ContractServer, 'server'>,
  profileOverrides?: Partial<Profile>,
) {
  const sendRequest = createRequestSender(server);
  const login = { email: `user-${randomUUID()}@test.example`, password: TEST_PASSWORD };
  const { token } = (await sendRequest('POST /auth/signup', { body: login })).body;
  const profile = buildProfile(profileOverrides);
  const user = (await sendRequest('PUT /me', { token, body: profile })).body;
  return { ...login, ...(await server.findAccount(token)), token, user };
}

const serverStarters = { real: startTestBackend, 'in-memory': startMemoryContractServer };

/** Runs the tests that `defineTests` declares against a fresh server of each kind. */
export function describeContract(
  name: string,
  defineTests: (test: TestAPI<ContractFixtures>) => void,
  { time }: { /** The ISO instant at which the server's clock starts. */ time?: string } = {},
) {
  for (const [serverKind, startServer] of Object.entries(serverStarters)) {
    const test = baseTest.extend<ContractFixtures>({
      server: async ({ onTestFinished }, provide) => {
        const server = await startServer();
        onTestFinished(server.stop);
        if (time) server.setTime(time);
        await provide(server);
      },
      sendRequest: ({ server }, provide) => provide(server.sendRequest),
      context: ({ server }, provide) => provide(server.context),
      records: ({ server }, provide) => provide(server.records),
      signUp: ({ server }, provide) => provide(overrides => signUpWithProfile(server, overrides)),
      account: async ({ signUp }, provide) => provide(await signUp()),
    });
    describe(`${name} on the ${serverKind} server`, () => defineTests(test));
  }
}
