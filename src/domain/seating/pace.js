// Runs long work in slices, so that the screen stays alive, and tells it how much time is gone.

const SLICE_MS = 16;

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Drives the generator that `work(budget)` returns; each `yield` is a chance to pause.
 * `budget.spent` is the share of `budgetMs` used so far, and the work's only view of the clock.
 */
export async function runInSlices(work, { budgetMs, onProgress }) {
  const startedAt = performance.now();
  const budget = { spent: 0 };
  const steps = work(budget);
  let pauseAt = startedAt + SLICE_MS;
  let step = steps.next();
  while (!step.done) {
    let now = performance.now();
    if (now >= pauseAt) {
      onProgress?.(Math.min((now - startedAt) / budgetMs, 0.99));
      await letScreenDraw();
      now = performance.now();
      pauseAt = now + SLICE_MS;
    }
    budget.spent = (now - startedAt) / budgetMs;
    step = steps.next();
  }
  onProgress?.(1);
  return step.value;
}
