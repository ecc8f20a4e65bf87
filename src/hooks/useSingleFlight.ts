import { useRef, useState } from 'react';

export type Action = () => unknown;

/** Wraps `action` so that calls are ignored while its promise is pending. */
export function useSingleFlight(action: Action) {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function run(): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    const result = action();
    if (!(result instanceof Promise)) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
