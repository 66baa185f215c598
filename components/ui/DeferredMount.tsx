import type { ReactNode } from 'react';

import { useIsDeferredMountDone } from '~/hooks/useIsDeferredMountDone';

/** Mounts `children` after its parent has committed, without blocking touches meanwhile. */
export function DeferredMount({
  timeoutMs,
  children,
}: {
  timeoutMs?: number;
  children: ReactNode;
}) {
  return useIsDeferredMountDone(timeoutMs) ? children : null;
}
