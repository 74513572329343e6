import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { createTransport } from 'nodemailer';
import { expect, onTestFinished, test } from 'vitest';
import { startMailCatcher } from './startMailCatcher';

async function resetConnectionMidMessage(smtpUrl: string) {
  const { hostname, port } = new URL(smtpUrl);
  const socket = connect(Number(port), hostname);
  const replies = createInterface({ input: socket })[Symbol.asyncIterator]();
  await replies.next();
  for (const command of ['HELO test.example', 'MAIL FROM:<sender@test.example>']) {
    socket.write(`${command}\r\n`);
    await replies.next();
  }
  socket.resetAndDestroy();
}

test('mail still arrives after a sender resets its connection mid-message', async () => {
  const mailCatcher = await startMailCatcher();
  onTestFinished(mailCatcher.stop);
  await resetConnectionMidMessage(mailCatcher.url);

  const mail = { to: 'reader@test.example', subject: 'Hello' };
  await createTransport(mailCatcher.url).sendMail({ from: 'sender@test.example', ...mail });

  expect(mailCatcher.messages).toMatchObject([mail]);
});
