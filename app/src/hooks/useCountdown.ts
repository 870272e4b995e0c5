import { useEffect, useState } from 'react';

const TICK_MS = 500;

/** Counts to a deadline, since timers pause while the member is away reading the text message. */
export function useCountdown(firstSeconds: number): {
  secondsLeft: number;
  restart: (seconds: number) => void;
} {
  const [deadline, setDeadline] = useState(() => Date.now() + firstSeconds * 1000);
  const [secondsLeft, setSecondsLeft] = useState(firstSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const tick = (): void => setSecondsLeft(Math.max(0, Math.ceil((deadline - Date.now()) / 1000)));
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  const restart = (seconds: number): void => {
    setDeadline(Date.now() + seconds * 1000);
    setSecondsLeft(seconds);
  };
  return { secondsLeft, restart };
}
