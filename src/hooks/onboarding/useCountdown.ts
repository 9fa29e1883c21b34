import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 250;

/** Counts seconds down to 0 against a deadline, because timers pause while the user reads the SMS. */
export function useCountdown(
  initialSeconds: number,
): [remainingSeconds: number, restartCountdown: (seconds: number) => void] {
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((deadline - Date.now()) / 1000))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  function restartCountdown(seconds: number): void {
    setDeadline(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return [remainingSeconds, restartCountdown];
}
