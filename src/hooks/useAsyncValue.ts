import { useEffect, useState } from 'react';

/** Returns what `loadValue` resolves with, and undefined until then or if it rejects. */
export function useAsyncValue<Value>(
  loadValue: (signal: AbortSignal) => Promise<Value>,
): Value | undefined {
  const [result, setResult] = useState<{ loadValue: typeof loadValue; value: Value }>();

  useEffect(() => {
    const controller = new AbortController();
    loadValue(controller.signal).then(
      (value) => !controller.signal.aborted && setResult({ loadValue, value }),
      () => {},
    );
    return () => controller.abort();
  }, [loadValue]);

  return result?.loadValue === loadValue ? result.value : undefined;
}
