import { useState, type ReactNode } from 'react';

import { createSheetQueue, SheetQueueContext } from './sheet-queue';

export function SheetQueueProvider({ children }: { children: ReactNode }) {
  const [enqueueSheet] = useState(createSheetQueue);
  return <SheetQueueContext value={enqueueSheet}>{children}</SheetQueueContext>;
}
