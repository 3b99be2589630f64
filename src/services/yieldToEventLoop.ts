const TIME_SLICE_MS = 16;

let sliceStartMs = 0;

/**
 * Lets rendering and input run once the current time slice is used up. Call it between the steps of
 * a long loop. It does not yield on every call, because a React Native timer waits for a frame.
 */
export async function yieldToEventLoop(): Promise<void> {
  if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStartMs = performance.now();
}
