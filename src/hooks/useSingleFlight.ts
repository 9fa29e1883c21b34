import { useRef, useState } from "react";

function isPromiseLike(value: unknown): value is PromiseLike<unknown> {
  return typeof value === "object" && value !== null && "then" in value;
}

/** Wraps `action` so that calls are ignored while its promise is pending. */
export function useSingleFlight(action: () => unknown): [run: () => void, isPending: boolean] {
  // State alone would let a second call through before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function run(): Promise<void> {
    if (isPendingRef.current) return;
    const result = action();
    if (!isPromiseLike(result)) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [() => void run(), isPending];
}
