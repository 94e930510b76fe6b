import { startTransition, useEffect, useState } from 'react';

/**
 * Whether `value` has changed and its first frame is still to be drawn.
 * `useDeferredValue` would not do: its second render can finish before that frame.
 */
export function useIsFirstFrame(value: string): boolean {
  const [drawnValue, setDrawnValue] = useState(value);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setDrawnValue(value)));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return drawnValue !== value;
}
