import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

/** Longer than most database queries take, and shorter than a screen's transition. */
const DELAY_MS = 150;

/** Mounts `children` after a delay, so that a loading state does not flash during a quick query. */
export function DelayedContent({ children }: PropsWithChildren): ReactNode {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return hasDelayElapsed && children;
}
