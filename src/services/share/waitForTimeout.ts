/** Resolves early if `signal` aborts. */
export async function waitForTimeout(timeoutMs: number, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    signal.addEventListener('abort', finishWaiting);
    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}
