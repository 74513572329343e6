import type { Unsubscribe } from '../../device/Device';
import type { CoreServices } from '../createCoreServices';

const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;
const BACKOFF_FACTOR = 1.25;

/** Runs `poll` at each sync and on a timer that backs off. A failed poll is ignored. */
export function startPolling(
  { subscribeToSync }: Pick<CoreServices, 'subscribeToSync'>,
  poll: () => Promise<unknown>,
): Unsubscribe {
  const runPoll = () => poll().catch(() => {});
  let timer: ReturnType<typeof setTimeout>;

  function schedulePoll(delayMs: number): void {
    timer = setTimeout(() => {
      schedulePoll(Math.min(delayMs * BACKOFF_FACTOR, MAX_DELAY_MS));
      void runPoll();
    }, delayMs);
  }

  schedulePoll(FIRST_DELAY_MS);
  const unsubscribe = subscribeToSync(runPoll);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
