/** Well under a frame, because the browser still has to rasterize and lay out what was drawn. */
const FRAME_BUDGET_MS = 6;

let deadline = Infinity;
let nextFrame: Promise<void> | undefined;
let lastTurn = Promise.resolve();
let isBudgetEnforced = false;

/** Without the budget, drawing runs at full speed. */
export function setFrameBudgetEnforced(isEnforced: boolean): void {
  isBudgetEnforced = isEnforced;
}

export function exhaustFrameBudget(): void {
  deadline = 0;
}

function startBudget(): Promise<void> {
  deadline = performance.now() + FRAME_BUDGET_MS;
  return new Promise(resolve =>
    requestAnimationFrame(() => {
      nextFrame = undefined;
      resolve();
    }),
  );
}

/** Resolves, in call order, in a frame that has time left, so that drawing never stalls a gesture. */
export function waitForFrameBudget(): Promise<void> {
  // The previous caller resumes before this callback runs, so the deadline covers its work.
  lastTurn = lastTurn.then(async () => {
    if (!isBudgetEnforced) return;
    if (performance.now() > deadline) await nextFrame;
    nextFrame ??= startBudget();
  });
  return lastTurn;
}
