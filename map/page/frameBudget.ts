/** Well under a frame, because the browser still has to rasterize and lay out what was drawn. */
const FRAME_BUDGET_MS = 5;

let isBudgetEnforced = false;
/** Undefined until some work starts in the current frame. */
let frame: { deadline: number; end: Promise<void> } | undefined;
let lastTurn = Promise.resolve();

function getCurrentFrame() {
  frame ??= {
    deadline: performance.now() + FRAME_BUDGET_MS,
    end: new Promise(requestAnimationFrame).then(() => (frame = undefined)),
  };
  return frame;
}

/** Without the budget, drawing runs at full speed. */
export function setFrameBudgetEnforced(isEnforced: boolean): void {
  isBudgetEnforced = isEnforced;
}

/** Defers all further drawing to the next frame. */
export function exhaustFrameBudget(): void {
  getCurrentFrame().deadline = 0;
}

/** Resolves, in call order, in a frame with time left, so that drawing never stalls a gesture. */
export function waitForFrameBudget(): Promise<void> {
  // The previous caller resumes before this callback runs, so the deadline covers its work.
  lastTurn = lastTurn.then(async () => {
    while (isBudgetEnforced && performance.now() > getCurrentFrame().deadline) {
      await getCurrentFrame().end;
    }
  });
  return lastTurn;
}
