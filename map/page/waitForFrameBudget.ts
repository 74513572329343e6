const FRAME_BUDGET_MS = 10;

const waitingTasks: (() => void)[] = [];

async function resumeTasks(): Promise<void> {
  const deadline = performance.now() + FRAME_BUDGET_MS;
  while (waitingTasks.length > 0 && performance.now() < deadline) {
    waitingTasks[0]?.();
    // The resumed task runs before this continuation, so the deadline covers its work.
    await Promise.resolve();
    waitingTasks.shift();
  }
  if (waitingTasks.length > 0) requestAnimationFrame(() => void resumeTasks());
}

/** Resolves, in call order, in a frame that has time left, so that drawing never stalls a gesture. */
export function waitForFrameBudget(): Promise<void> {
  if (waitingTasks.length === 0) requestAnimationFrame(() => void resumeTasks());
  return new Promise(resolve => waitingTasks.push(resolve));
}
