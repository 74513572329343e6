import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../backend/mail/enqueueMail';
import { listenOnLoopback, LOOPBACK } from './listenOnLoopback';

/** An SMTP server that keeps what it receives in `messages`, oldest first. */
export async function startMailCatcher() {
  const messages: Mail[] = [];
  let isAvailable = true;

  async function storeMessage(stream: NodeJS.ReadableStream): Promise<void> {
    const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    messages.push({ to: to?.[0]?.address ?? '', subject, text });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(isAvailable ? null : new Error('Service not available')),
    onData: (stream, _session, done) => void storeMessage(stream).then(() => done(), done),
  });
  // A sender that dies mid-message raises this event, which would otherwise end the process.
  smtpServer.on('error', () => {});
  const port = await listenOnLoopback(smtpServer.server);

  return {
    url: `smtp://${LOOPBACK}:${port}`,
    messages,
    /** While unavailable, the server refuses every connection. */
    setAvailable(value: boolean): void {
      isAvailable = value;
    },
    stop: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
