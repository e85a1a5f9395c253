import { useEffect, useState } from 'react';
import { formatTimeLeft } from '../../common';

const TICK_MS = 1000;

/** Counts down between progress reports, which can be many seconds apart. Use it inside Text. */
export function TimeLeft({ estimatedEndAt }: { estimatedEndAt: number }): string {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTickCount(count => count + 1), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return formatTimeLeft((estimatedEndAt - Date.now()) / 1000);
}
