import { setTimeout as delay } from 'node:timers/promises';
import type { Mail } from '../../backend/mail/enqueueMail';
import type { TestBackend } from './startTestBackend';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 30_000;

/** Removes and returns the first caught mail to `to` whose subject includes `subjectPart`. */
export async function takeMail(
  backend: TestBackend,
  to: string,
  subjectPart: string,
): Promise<Mail> {
  const { messages } = backend.mailCatcher;
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const index = messages.findIndex(mail => mail.to === to && mail.subject.includes(subjectPart));
    if (index >= 0) return messages.splice(index, 1)[0];
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`No mail to ${to} with "${subjectPart}" in its subject after ${TIMEOUT_MS} ms`);
}

export async function takeMailedCode(backend: TestBackend, to: string): Promise<string> {
  const { text } = await takeMail(backend, to, 'code');
  return /\d{10}/.exec(text)[0];
}
