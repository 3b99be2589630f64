import { useEffect, useState } from 'react';

/** Returns what `loadValue` resolves with, and undefined until then or if it rejects. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): Value | undefined {
  const [result, setResult] = useState<{ loadValue: typeof loadValue; value: Value }>();

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setResult({ loadValue, value }),
      () => {},
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  return result?.loadValue === loadValue ? result.value : undefined;
}
