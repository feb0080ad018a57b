import { useEffect, useState } from "react";

const readClocks = () => ({ now: performance.now(), wallClock: Date.now() });

/** The monotonic clock and the phone's own, once a second. */
export function useTicker() {
  const [clocks, setClocks] = useState(readClocks);
  useEffect(() => {
    const timer = setInterval(() => setClocks(readClocks()), 1000);
    return () => clearInterval(timer);
  }, []);
  return clocks;
}
