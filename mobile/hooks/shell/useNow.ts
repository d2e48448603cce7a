import { useEffect, useState } from 'react';
import { currentTime, onClockCorrected } from '@/services/clock';
import { onForeground } from '@/services/foreground';

const MINUTE_MS = 60_000;

/**
 * The time, renewed on each whole minute (days begin on one), on return to the foreground and
 * when the server corrects the clock. Call it once a screen, and pass it down to the rows.
 */
export function useNow(): number {
  const [now, setNow] = useState(currentTime);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const schedule = (): void => {
      timer = setTimeout(renew, MINUTE_MS - (currentTime() % MINUTE_MS));
    };
    const renew = (): void => {
      clearTimeout(timer);
      setNow(currentTime());
      schedule();
    };
    schedule();
    const stops = [onForeground(renew), onClockCorrected(renew), () => clearTimeout(timer)];
    return () => stops.forEach((stop) => stop());
  }, []);
  return now;
}
