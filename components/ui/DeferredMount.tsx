import type { ReactNode } from 'react';

import { useIsDeferredMountDone } from '~/hooks/useIsDeferredMountDone';

/** Mounts `children` after its parent has committed, without blocking touches meanwhile. */
export function DeferredMount({ children }: { children: ReactNode }) {
  return useIsDeferredMountDone() ? children : null;
}
